import pytest

PREVIOUS_WEEK_START = "2026-12-28"


def list_standings(leaderboard):
    return [(item["rank"], item["displayName"], item["total"]) for item in leaderboard["standings"]]


def test_gym_starts_without_a_challenge(creator):
    assert creator.read_challenge() == {"current": None, "previous": None}


@pytest.mark.parametrize(
    ("metric", "expected_total"), [("sessions", 2), ("minutes", 180), ("load", 1260)]
)
def test_total_counts_unshared_sessions_from_monday_to_sunday(creator, metric, expected_total):
    creator.set_challenge(metric)
    creator.join_challenges()
    for local_date in ["2027-01-03", "2027-01-04", "2027-01-10", "2027-01-11"]:
        creator.log_session(localDate=local_date)
    assert list_standings(creator.read_challenge()["current"]) == [(1, "Ana", expected_total)]


def test_equal_totals_share_a_rank(creator, member, non_member):
    creator.set_challenge()
    for athlete in [creator, member, non_member.join(creator)]:
        athlete.join_challenges()
    creator.log_session()
    member.log_session()
    expected_standings = [(1, "Ana", 90), (1, "Marcus", 90), (3, "Priya", 0)]
    assert list_standings(member.read_challenge()["current"]) == expected_standings


def test_member_is_listed_only_while_opted_in(creator, member):
    creator.set_challenge()
    member.log_session()
    assert creator.read_challenge()["current"]["standings"] == []
    member.join_challenges()
    assert len(creator.read_challenge()["current"]["standings"]) == 1
    member.send("DELETE", "/current/challenge/entry")
    assert creator.read_challenge()["current"]["standings"] == []


def test_challenge_and_entry_carry_over_to_later_weeks(creator):
    creator.set_challenge()
    creator.join_challenges()
    creator.log_session(localDate="2027-02-02")
    assert list_standings(creator.read_challenge("2027-02-01")["current"]) == [(1, "Ana", 90)]


def test_new_challenge_leaves_the_previous_week_unchanged(creator):
    creator.set_challenge("sessions", 3, PREVIOUS_WEEK_START)
    creator.set_challenge("minutes", 200)
    creator.set_challenge("load", 2_000)
    weeks = creator.read_challenge()
    assert (weeks["previous"]["target"], weeks["current"]["target"]) == (3, 2_000)


def test_weeks_before_opting_in_stay_private(creator, member):
    creator.set_challenge(week_start=PREVIOUS_WEEK_START)
    member.log_session(localDate=PREVIOUS_WEEK_START)
    member.join_challenges()
    assert creator.read_challenge()["previous"]["standings"] == []


def test_week_must_start_on_a_monday(creator):
    response = creator.request("GET", "/current/challenge", params={"weekStart": "2027-01-05"})
    assert response.status_code == 422
