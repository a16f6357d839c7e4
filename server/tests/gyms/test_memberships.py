import re

import pytest
from sqlalchemy import func, select

from roundbook.gyms.memberships import JOIN_CODE_ALPHABET
from roundbook.gyms.models import Gym
from roundbook.gyms.router import JOIN_ATTEMPTS_PER_USER


def request_join(athlete, code):
    return athlete.request("POST", "/join", json={"code": code})


def leave_gym(athlete):
    athlete.leave()


def delete_account(athlete):
    athlete.user.request("DELETE", "/account").raise_for_status()


def test_join_code_has_six_unambiguous_characters(creator):
    assert re.fullmatch(f"[{JOIN_CODE_ALPHABET}]{{6}}", creator.read_gym()["joinCode"])
    assert set(JOIN_CODE_ALPHABET).isdisjoint("0O1IL")


def test_join_code_is_case_insensitive(creator, non_member):
    assert request_join(non_member, creator.read_gym()["joinCode"].lower()).status_code == 204


def test_wrong_guesses_block_even_the_correct_code(creator, non_member):
    for _ in range(JOIN_ATTEMPTS_PER_USER):
        assert request_join(non_member, "000000").status_code == 404
    assert request_join(non_member, creator.read_gym()["joinCode"]).status_code == 429


def test_replaced_code_no_longer_joins(creator, non_member):
    old_code = creator.read_gym()["joinCode"]
    creator.send("POST", "/current/code")
    assert request_join(non_member, old_code).status_code == 404


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\0b"])
def test_invalid_name_is_rejected(non_member, name):
    assert non_member.request("POST", json={"name": name}).status_code == 422


def test_rename_reaches_members(creator, member):
    creator.send("PATCH", "/current", json={"name": " Southside "})
    assert member.read_gym()["name"] == "Southside"


def test_members_expose_only_their_display_name(creator, member):
    assert member.read_gym()["members"] == [
        {"membershipId": creator.read_membership_id(), "displayName": "Ana", "isCreator": True},
        {"membershipId": member.read_membership_id(), "displayName": "Marcus", "isCreator": False},
    ]


def test_creator_cannot_remove_own_membership(creator):
    path = f"/current/members/{creator.read_membership_id()}"
    assert creator.request("DELETE", path).status_code == 404


@pytest.mark.parametrize("depart", [leave_gym, delete_account])
def test_longest_standing_member_becomes_creator(creator, member, non_member, depart):
    non_member.join(creator)
    depart(creator)
    members = non_member.read_gym()["members"]
    assert [(item["displayName"], item["isCreator"]) for item in members] == [
        ("Marcus", True),
        ("Priya", False),
    ]


@pytest.mark.parametrize("depart", [leave_gym, delete_account])
def test_empty_gym_is_deleted(creator, database, depart):
    creator.set_challenge()
    depart(creator)
    with database() as session:
        assert session.scalar(select(func.count()).select_from(Gym)) == 0
