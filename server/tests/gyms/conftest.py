import pytest

from tests.gym_member import GymMember


@pytest.fixture
def create_athlete(sign_in):
    return lambda display_name: GymMember(sign_in(), display_name)


@pytest.fixture
def creator(create_athlete):
    return create_athlete("Ana").create_gym()


@pytest.fixture
def member(create_athlete, creator):
    return create_athlete("Marcus").join(creator)


@pytest.fixture
def non_member(create_athlete):
    return create_athlete("Priya")
