"""Every route, as each role."""

import pytest

from tests.gym_member import WEEK_START

ROLES = ["non_member", "removed_member", "member", "creator"]
CHALLENGE = {"weekStart": WEEK_START, "metric": "sessions", "target": 3}

# Route: (body, the expected status for each of ROLES).
ROUTES = {
    ("POST", ""): ({"name": "Southside"}, [204, 204, 409, 409]),
    ("POST", "/join"): (None, [204, 404, 409, 409]),
    ("GET", "/current"): (None, [200, 200, 200, 200]),
    ("PATCH", "/current"): ({"name": "Southside"}, [403, 403, 403, 204]),
    ("POST", "/current/code"): (None, [403, 403, 403, 204]),
    ("DELETE", "/current/membership"): (None, [204, 204, 204, 204]),
    ("DELETE", "/current/members/{membership_id}"): (None, [403, 403, 403, 204]),
    ("GET", "/current/feed"): (None, [403, 403, 200, 200]),
    ("PUT", "/current/feed/{item_id}/reaction"): ({"emoji": "🔥"}, [403, 403, 204, 204]),
    ("DELETE", "/current/feed/{item_id}/reaction"): (None, [403, 403, 204, 204]),
    ("GET", "/current/reactions"): (None, [403, 403, 200, 200]),
    ("GET", "/current/challenge"): (None, [403, 403, 200, 200]),
    ("PUT", "/current/challenge"): (CHALLENGE, [403, 403, 403, 204]),
    ("PUT", "/current/challenge/entry"): ({"weekStart": WEEK_START}, [403, 403, 204, 204]),
    ("DELETE", "/current/challenge/entry"): (None, [403, 403, 204, 204]),
}


def test_matrix_covers_every_route(app):
    assert set(ROUTES) == {
        (method.upper(), path.removeprefix("/gyms"))
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/gyms")
    }


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_status_for_each_role(creator, member, create_athlete, method, path):
    body, expected_statuses = ROUTES[method, path]
    removed_member = create_athlete("Tom").join(creator)
    old_code = removed_member.read_gym()["joinCode"]
    creator.remove(removed_member)
    creator.share_session()
    url = path.format(
        membership_id=member.read_membership_id(), item_id=creator.read_feed()[0]["id"]
    )
    current_code = creator.read_gym()["joinCode"]

    def request_status(athlete):
        code = old_code if athlete is removed_member else current_code
        json = {"code": code} if path == "/join" else body
        return athlete.request(method, url, json=json, params={"weekStart": WEEK_START}).status_code

    athletes = [create_athlete("Priya"), removed_member, member, creator]
    assert [request_status(athlete) for athlete in athletes] == expected_statuses


def test_every_route_requires_a_token(client):
    assert {client.request(method, f"/gyms{path}").status_code for method, path in ROUTES} == {401}


def test_another_gym_cannot_read_react_or_remove(creator, member, non_member):
    member.share_session()
    outsider = non_member.create_gym()
    reaction_path = f"/current/feed/{member.read_feed()[0]['id']}/reaction"
    member_path = f"/current/members/{member.read_membership_id()}"
    assert outsider.read_feed() == []
    assert outsider.request("PUT", reaction_path, json={"emoji": "🔥"}).status_code == 404
    assert outsider.request("DELETE", member_path).status_code == 404
