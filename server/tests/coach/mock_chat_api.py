import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event


class MockChatApi(ThreadingHTTPServer):
    """A chat completions API on loopback, with a scripted response."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockChatHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.status = 200
        self.body = b""
        self.shutdown_event = Event()
        self.before_response = lambda: None

    def set_reply(self, content, finish_reason="stop", refusal=None):
        message = {"role": "assistant", "content": content, "refusal": refusal}
        choice = {"index": 0, "message": message, "finish_reason": finish_reason}
        self.body = json.dumps({"object": "chat.completion", "choices": [choice]}).encode()


class MockChatHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.server.before_response()
        if self.server.shutdown_event.is_set():
            return
        self.send_response(self.server.status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(self.server.body)))
        self.end_headers()
        self.wfile.write(self.server.body)
