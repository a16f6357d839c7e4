from uuid import NAMESPACE_OID, uuid4, uuid5

from tests.factories import build_session_write, build_write

WEEK_START = "2027-01-04"


class GymMember:
    """Drives the gym routes as one `ApiUser`. Each method raises unless the request succeeds."""

    def __init__(self, user, display_name):
        self.user = user
        self.updated_at = 1_000
        profile = {
            "displayName": display_name,
            "birthYear": 1990,
            "maxHr": 190,
            "restingHr": 50,
            "unitSystem": "metric",
            "disciplines": ["bjj"],
            "importSources": [],
            "createdAt": "2027-01-01T00:00:00.000Z",
        }
        self.push(build_write("profile", profile, uuid5(NAMESPACE_OID, "profile")))

    def request(self, method, path="", **options):
        return self.user.request(method, f"/gyms{path}", **options)

    def send(self, method, path="", **options):
        return self.request(method, path, **options).raise_for_status()

    def push(self, *writes):
        self.updated_at += 1
        stamped_writes = [write | {"updatedAt": self.updated_at} for write in writes]
        self.user.push(*stamped_writes).raise_for_status()

    def read_gym(self):
        return self.send("GET", "/current").json()["gym"]

    def read_membership_id(self):
        return self.read_gym()["membership"]["id"]

    def create_gym(self):
        self.send("POST", json={"name": "Northside"})
        return self

    def join(self, other):
        self.send("POST", "/join", json={"code": other.read_gym()["joinCode"]})
        return self

    def leave(self):
        self.send("DELETE", "/current/membership")

    def remove(self, other):
        self.send("DELETE", f"/current/members/{other.read_membership_id()}")

    def log_session(self, **overrides):
        self.push(build_session_write(**overrides))

    def share_session(self, **overrides):
        session_id = uuid4()
        share = build_write("sessionShare", {"membershipId": self.read_membership_id()}, session_id)
        self.push(build_session_write(session_id, **overrides), share)
        return session_id

    def read_feed(self):
        return self.send("GET", "/current/feed").json()["items"]

    def react(self, emoji="🔥"):
        """React to the newest feed item."""
        item_id = self.read_feed()[0]["id"]
        self.send("PUT", f"/current/feed/{item_id}/reaction", json={"emoji": emoji})

    def set_challenge(self, metric="minutes", target=300, week_start=WEEK_START):
        body = {"weekStart": week_start, "metric": metric, "target": target}
        self.send("PUT", "/current/challenge", json=body)

    def join_challenges(self, week_start=WEEK_START):
        self.send("PUT", "/current/challenge/entry", json={"weekStart": week_start})

    def read_challenge(self, week_start=WEEK_START):
        return self.send("GET", "/current/challenge", params={"weekStart": week_start}).json()
