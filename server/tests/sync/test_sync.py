from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete, event, select, update

from roundbook.auth.models import User
from roundbook.body_limit import MAX_BODY_BYTES
from roundbook.records.registry import RECORD_TYPES
from roundbook.sync.models import RecordVersion
from roundbook.sync.schemas import PullResponse
from tests.factories import build_route_write, build_session_write, build_write


def test_pull_returns_a_pushed_record_unchanged(user):
    write = build_session_write(notes="'); DROP TABLE users; -- 🥋", tags=["Ünïcode"])
    assert user.push(write).json()["results"][0]["status"] == "applied"
    assert user.pull()["changes"] == [write]


def test_pull_matches_its_response_schema(user):
    user.push(build_session_write(), build_route_write(3), build_write("belt", None))
    page = user.pull()
    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_pull_returns_a_timestamp_in_utc(user):
    user.push(build_session_write(startAt="2027-01-07T18:30:00.25+02:00"))
    assert user.pull()["changes"][0]["data"]["startAt"] == "2027-01-07T16:30:00.250Z"


def test_pull_returns_a_write_made_after_a_database_restore(user, database):
    user.push(build_session_write(), build_session_write())
    cursor = user.pull()["cursor"]
    with database.begin() as session:
        session.execute(delete(RecordVersion))
        session.execute(update(User).values(revision=0))
    write = build_session_write()
    user.push(write)
    assert user.pull(cursor)["changes"] == [write]


def test_later_write_replaces_the_record(user):
    first = build_session_write()
    second = build_session_write(first["id"], updated_at=2_000, notes="Edited")
    user.push(first)
    user.push(second)
    assert user.pull()["changes"] == [second]


def test_stale_write_returns_the_stored_record(user):
    stored = build_session_write(updated_at=2_000, notes="Newer")
    user.push(stored)
    [result] = user.push(build_session_write(stored["id"], updated_at=1_000)).json()["results"]
    assert (result["status"], result["current"]) == ("stale", stored)


def test_replay_does_not_advance_the_cursor(user):
    write = build_session_write()
    user.push(write)
    cursor = user.pull()["cursor"]
    user.push(write)
    assert user.pull(cursor)["changes"] == []


def test_latest_write_wins_within_a_batch(user):
    latest = build_session_write(updated_at=3_000, notes="Latest")
    user.push(build_session_write(latest["id"]), latest, build_session_write(latest["id"], 2_000))
    assert user.pull()["changes"] == [latest]


def test_delete_erases_content_and_leaves_a_tombstone(user, database):
    write = build_session_write()
    tombstone = build_write("session", None, write["id"], updated_at=2_000)
    user.push(write)
    user.push(tombstone)
    assert user.pull()["changes"] == [tombstone]
    with database() as session:
        assert session.execute(select(RECORD_TYPES["session"].table)).all() == []


def test_records_of_two_types_share_an_id(user):
    write = build_session_write()
    route = build_route_write(3, write["id"])
    user.push(write)
    user.push(route)
    assert user.pull()["changes"] == [write, route]


def test_account_cannot_read_the_records_of_another(user, sign_in):
    user.push(build_session_write())
    assert sign_in().pull()["changes"] == []


def test_account_cannot_overwrite_or_delete_the_records_of_another(user, sign_in):
    write = build_session_write()
    user.push(write)
    other_user = sign_in()
    other_user.push(build_session_write(write["id"], updated_at=2_000, notes="Other"))
    other_user.push(build_write("session", None, write["id"], updated_at=3_000))
    assert user.pull()["changes"] == [write]


def test_page_holds_at_most_500_records(user):
    user.push(*(build_session_write() for _ in range(500)))
    user.push(build_session_write())
    first_page = user.pull()
    second_page = user.pull(first_page["cursor"])
    assert (len(first_page["changes"]), first_page["hasMore"]) == (500, True)
    assert (len(second_page["changes"]), second_page["hasMore"]) == (1, False)


def test_limit_shortens_the_page(user):
    user.push(*(build_session_write() for _ in range(3)))
    page = user.request("GET", "/sync", params={"limit": 2}).json()
    assert (len(page["changes"]), page["hasMore"]) == (2, True)


def test_page_stays_within_the_byte_limit(user):
    for _ in range(4):
        user.push(build_route_write(50_000)).raise_for_status()
    response = user.request("GET", "/sync")
    assert len(response.content) <= MAX_BODY_BYTES
    assert response.json()["hasMore"]


def test_concurrent_pushes_never_hide_a_change_from_a_pull(user):
    writes = [build_session_write() for _ in range(80)]
    pulled_ids, cursor = set(), 0
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(user.push, write) for write in writes]
        is_complete = False
        while not is_complete:
            is_complete = all(future.done() for future in futures)
            page = user.pull(cursor)
            pulled_ids |= {change["id"] for change in page["changes"]}
            cursor = page["cursor"]
    assert pulled_ids == {write["id"] for write in writes}


def test_query_count_does_not_grow_with_the_batch(user, database):
    statements = []
    event.listen(
        database.kw["bind"], "before_cursor_execute", lambda *args: statements.append(args)
    )

    def count_queries(record_count):
        statements.clear()
        user.push(*(build_session_write() for _ in range(record_count)))
        user.pull()
        return len(statements)

    assert count_queries(1) == count_queries(300)
