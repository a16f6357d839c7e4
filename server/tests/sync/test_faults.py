from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import psycopg
import pytest
from tenacity import retry, stop_after_delay, wait_fixed

from tests.factories import build_session_write
from tests.live_server import run_production_server


@retry(stop=stop_after_delay(60), wait=wait_fixed(0.05), reraise=True)
def wait_for_blocked_backend(connection):
    query = "SELECT pid FROM pg_locks WHERE relation = 'record_versions'::regclass AND NOT granted"
    [(pid,)] = connection.execute(query).fetchall()
    return pid


@contextmanager
def suspend_push(database_url, user, write):
    """Hold a push after it has written its record and before it writes its version."""
    with ThreadPoolExecutor(1) as executor, psycopg.connect(database_url) as connection:
        connection.execute("LOCK record_versions IN SHARE MODE")
        future = executor.submit(user.push, write)
        pid = wait_for_blocked_backend(connection)
        yield future, lambda: connection.execute("SELECT pg_terminate_backend(%s)", [pid])


def count_stored_sessions(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT count(*) FROM training_sessions").fetchone()[0]


def test_database_disconnect_during_a_push_responds_503_and_a_retry_succeeds(user, database_url):
    write = build_session_write()
    with suspend_push(database_url, user, write) as (future, terminate_backend):
        terminate_backend()
        assert future.result().json()["code"] == "database_unavailable"
    assert count_stored_sessions(database_url) == 0
    assert user.push(write).json()["results"][0]["status"] == "applied"


def test_server_killed_during_a_push_keeps_only_acknowledged_writes(user, client, settings):
    acknowledged = build_session_write()
    with run_production_server(settings) as (user.client, kill_server):
        user.push(acknowledged).raise_for_status()
        with suspend_push(settings.database_url, user, build_session_write()) as (future, _):
            kill_server()
            with pytest.raises(httpx.TransportError):
                future.result()
    user.client = client
    assert user.pull()["changes"] == [acknowledged]
    assert count_stored_sessions(settings.database_url) == 1


def test_fifty_clients_on_two_workers_lose_no_acknowledged_write(sign_in, settings):
    users = [sign_in() for _ in range(10)]

    def push_and_pull(user):
        writes = [build_session_write() for _ in range(4)]
        for write in writes:
            user.push(write).raise_for_status()
        pulled = user.pull()["changes"]
        return [write for write in writes if write not in pulled]

    with run_production_server(settings, worker_count=2) as (live_client, _):
        for user in users:
            user.client = live_client
        with ThreadPoolExecutor(50) as executor:
            assert list(executor.map(push_and_pull, users * 5)) == [[]] * 50
        assert [len(user.pull()["changes"]) for user in users] == [20] * 10
