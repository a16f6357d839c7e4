from uuid import uuid4

import pytest
from sqlalchemy import func, select

from roundbook.gyms.feed import PAGE_SIZE
from roundbook.gyms.models import Reaction
from tests.factories import build_session_write, build_write


def test_session_is_absent_until_shared(creator, member):
    session_id = uuid4()
    member.log_session(record_id=session_id)
    assert creator.read_feed() == []
    share = {"membershipId": member.read_membership_id()}
    member.push(build_write("sessionShare", share, session_id))
    assert len(creator.read_feed()) == 1


def test_share_that_arrives_before_its_session_takes_effect(creator, member):
    session_id = uuid4()
    share = {"membershipId": member.read_membership_id()}
    member.push(build_write("sessionShare", share, session_id))
    member.log_session(record_id=session_id)
    assert len(creator.read_feed()) == 1


def test_share_with_the_membership_of_another_user_has_no_effect(creator, non_member):
    session_id = uuid4()
    share = build_write("sessionShare", {"membershipId": creator.read_membership_id()}, session_id)
    non_member.create_gym().push(build_session_write(session_id), share)
    assert creator.read_feed() == []


def test_feed_response_has_no_private_field(creator, member):
    member.share_session(notes="Private", tags=["private"], avgHr=150, techniques=["Knee cut"])
    page = creator.send("GET", "/current/feed").json()
    expected_session = {
        "discipline": "bjj",
        "activityName": None,
        "routineName": None,
        "localDate": "2027-01-07",
        "durationMin": 90,
        "distanceM": None,
        "roundCount": 1,
        "techniques": ["Knee cut"],
        "intensity": 7,
        "load": 630,
    }
    expected_item = {
        "id": page["items"][0]["id"],
        "displayName": "Marcus",
        "ownSessionId": None,
        "session": expected_session,
        "reactions": [],
    }
    assert page == {"items": [expected_item], "nextCursor": None}


@pytest.mark.parametrize(("discipline", "expected_name"), [("other", "Judo"), ("team_sport", None)])
def test_activity_name_is_shared_only_in_place_of_a_discipline(creator, discipline, expected_name):
    creator.share_session(discipline=discipline, activityName="Judo")
    assert creator.read_feed()[0]["session"]["activityName"] == expected_name


def test_editing_a_session_reorders_it_and_keeps_its_reactions(creator, member):
    member.share_session(localDate="2027-01-05")
    session_id = member.share_session()
    creator.react()
    member.log_session(record_id=session_id, localDate="2027-01-01")
    item = creator.read_feed()[1]
    assert (item["session"]["localDate"], len(item["reactions"])) == ("2027-01-01", 1)


WITHDRAWALS = {
    "unshare": lambda _, member, id: member.push(build_write("sessionShare", None, id)),
    "delete session": lambda _, member, id: member.push(build_write("session", None, id)),
    "leave": lambda _, member, id: member.leave(),
    "removal": lambda creator, member, id: creator.remove(member),
    "delete account": lambda _, member, id: member.user.request("DELETE", "/account"),
}


@pytest.mark.parametrize("withdrawal", WITHDRAWALS)
def test_withdrawal_deletes_the_item_and_its_reactions(creator, member, database, withdrawal):
    session_id = member.share_session()
    creator.react()
    WITHDRAWALS[withdrawal](creator, member, session_id)
    assert creator.read_feed() == []
    with database() as session:
        assert session.scalar(select(func.count()).select_from(Reaction)) == 0


def test_leaving_deletes_the_reactions_of_the_member(creator, member):
    creator.share_session()
    member.react()
    member.leave()
    assert creator.read_feed()[0]["reactions"] == []


def test_session_shared_before_leaving_stays_absent_after_rejoining(creator, member):
    session_id = member.share_session()
    member.leave()
    member.join(creator).log_session(record_id=session_id, durationMin=45)
    assert creator.read_feed() == []


def test_cursor_pages_have_no_gap_or_duplicate_after_an_insert(creator):
    for index in range(PAGE_SIZE + 3):
        creator.share_session(durationMin=index + 1)
    first_page = creator.send("GET", "/current/feed").json()
    creator.share_session(durationMin=500)
    params = {"cursor": first_page["nextCursor"]}
    last_page = creator.send("GET", "/current/feed", params=params).json()
    items = first_page["items"] + last_page["items"]
    assert [item["session"]["durationMin"] for item in items] == list(range(PAGE_SIZE + 3, 0, -1))
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "2027-13-45_1", "2027-01-01_" + "9" * 30])
def test_invalid_cursor_is_rejected(creator, cursor):
    assert creator.request("GET", "/current/feed", params={"cursor": cursor}).status_code == 422


def test_second_reaction_replaces_the_first(creator, member):
    creator.share_session()
    creator.react("👏")
    member.react("🔥")
    member.react("👏")
    assert member.read_feed()[0]["reactions"] == [{"emoji": "👏", "count": 2, "isOwn": True}]


def test_removing_a_reaction_keeps_those_of_others(creator, member):
    creator.share_session()
    creator.react()
    member.react()
    member.send("DELETE", f"/current/feed/{member.read_feed()[0]['id']}/reaction")
    assert member.read_feed()[0]["reactions"] == [{"emoji": "🔥", "count": 1, "isOwn": False}]


def test_own_reactions_exclude_those_of_others(creator, member):
    creator.share_session()
    creator.react("👏")
    member.react("🔥")
    reactions = member.send("GET", "/current/reactions").json()
    assert [(item["emoji"], item["sessionDate"]) for item in reactions] == [("🔥", "2027-01-07")]
