import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress

import httpx
from tenacity import retry, stop_after_delay, wait_fixed


@retry(stop=stop_after_delay(90), wait=wait_fixed(0.2), reraise=True)
def wait_until_healthy(client):
    client.get("/health").raise_for_status()


@contextmanager
def run_production_server(settings, worker_count=1):
    """Yield a client of the production entry on loopback, and a function that kills the server."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "codes@example.com",
    }
    options = ["--port", str(port), "--workers", str(worker_count), "--log-level", "warning"]
    command = [sys.executable, "-m", "uvicorn", "roundbook.main:app", *options]
    process = subprocess.Popen(command, env=environment, start_new_session=True)

    def kill_server():
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    try:
        with httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client:
            wait_until_healthy(client)
            yield client, kill_server
    finally:
        kill_server()
