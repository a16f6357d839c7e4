import json
from contextlib import ExitStack

import pytest
from sqlalchemy import func, select, text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from roundbook.gyms.events import CHANNEL
from roundbook.settings import Settings
from tests.factories import build_write
from tests.live_server import run_production_server

TIMEOUT_SECONDS = 60
FULL_REFRESH = {"topics": ["gym", "feed", "challenge"], "notification": None}


@pytest.fixture(scope="module")
def socket_url(database_url):
    """Sockets connect to other processes than the one that handles the tests' writes."""
    settings = Settings(database_url=database_url, secret_key="test-secret-key-" * 3)
    with run_production_server(settings, worker_count=2) as (client, _):
        yield str(client.base_url.copy_with(scheme="ws", path="/gyms/socket"))


@pytest.fixture
def open_socket(socket_url):
    with ExitStack() as stack:

        def send_first_message(message):
            socket = stack.enter_context(connect(socket_url, open_timeout=TIMEOUT_SECONDS))
            socket.send(message)
            return socket

        yield send_first_message


@pytest.fixture
def subscribe(open_socket):
    def subscribe_user(user):
        socket = open_socket(json.dumps({"token": user.token}))
        assert receive_message(socket) == FULL_REFRESH
        return socket

    return subscribe_user


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


@pytest.mark.parametrize("message", ["", "{}", '{"token": "invalid"}', b"\xff"])
def test_invalid_first_message_closes_the_socket(open_socket, message):
    assert receive_close_code(open_socket(message)) == 4401


def test_non_member_is_refused(open_socket, user):
    assert receive_close_code(open_socket(json.dumps({"token": user.token}))) == 4403


def test_share_notifies_everyone_but_its_author(creator, member, subscribe):
    creator_socket, member_socket = subscribe(creator.user), subscribe(member.user)
    member.share_session()
    notification = {"kind": "session_shared", "actorName": "Marcus", "emoji": None}
    assert receive_message(creator_socket) == {"topics": ["feed"], "notification": notification}
    assert receive_message(member_socket) == {"topics": ["feed"], "notification": None}


def test_reaction_notifies_only_the_author(creator, member, non_member, subscribe):
    non_member.join(creator)
    creator.share_session()
    author_socket, other_socket = subscribe(creator.user), subscribe(non_member.user)
    member.react()
    assert receive_message(author_socket)["notification"]["emoji"] == "🔥"
    assert receive_message(other_socket) == {"topics": ["feed"], "notification": None}


def test_deleting_a_shared_session_refreshes_the_feed(creator, member, subscribe):
    session_id = member.share_session()
    socket = subscribe(creator.user)
    member.push(build_write("session", None, session_id))
    assert receive_message(socket)["topics"] == ["feed"]


def test_session_of_a_participant_refreshes_the_challenge(creator, member, subscribe):
    member.join_challenges()
    socket = subscribe(creator.user)
    member.log_session()
    assert receive_message(socket)["topics"] == ["challenge"]


def test_private_sessions_and_other_gyms_send_nothing(creator, member, non_member, subscribe):
    socket = subscribe(creator.user)
    member.log_session()
    non_member.create_gym().share_session()
    creator.send("POST", "/current/code")
    assert receive_message(socket)["topics"] == ["gym"]


def test_removal_closes_the_socket(creator, member, subscribe):
    socket = subscribe(member.user)
    creator.remove(member)
    assert receive_close_code(socket) == 4403


def test_account_deletion_closes_the_socket(member, subscribe):
    socket = subscribe(member.user)
    member.user.request("DELETE", "/account")
    assert receive_close_code(socket) == 4401


def test_sign_out_closes_only_the_socket_of_that_token(creator, member, sign_in, subscribe):
    socket, second_phone_socket = subscribe(member.user), subscribe(sign_in(member.user.email))
    member.user.request("POST", "/auth/sign-out")
    assert receive_close_code(socket) == 4401
    creator.set_challenge()
    assert receive_message(second_phone_socket)["topics"] == ["challenge"]


def test_lost_listen_connection_ends_in_a_full_refresh(creator, database, subscribe):
    socket = subscribe(creator.user)
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    with database() as session:
        session.execute(statement)
    assert receive_message(socket) == FULL_REFRESH


def test_unreadable_event_ends_in_a_full_refresh(creator, database, subscribe):
    socket = subscribe(creator.user)
    with database.begin() as session:
        session.execute(select(func.pg_notify(CHANNEL, '{"fieldOfANewerVersion": 1}')))
    assert receive_message(socket) == FULL_REFRESH
