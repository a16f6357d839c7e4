from uuid import UUID


class ApiUser:
    """Sends requests with one user's bearer token."""

    def __init__(self, client, credentials):
        self.client = client
        self.id = UUID(credentials["userId"])
        self.email = credentials["email"]
        self.token = credentials["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, **options):
        headers = self.headers | {"Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def push(self, *writes):
        return self.request("POST", "/sync", json={"writes": writes})

    def pull(self, cursor=0):
        return self.request("GET", "/sync", params={"cursor": cursor}).raise_for_status().json()
