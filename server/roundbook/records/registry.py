"""Every record type that syncs. A new type needs a schema, a line here and a migration."""

from dataclasses import dataclass

from sqlalchemy import Index, Table

from roundbook.records.schemas.absence import Absence
from roundbook.records.schemas.belt import Belt
from roundbook.records.schemas.camp import Camp, WeighIn
from roundbook.records.schemas.coach_message import CoachMessage
from roundbook.records.schemas.combat import Partner, Skill
from roundbook.records.schemas.competition import Competition
from roundbook.records.schemas.endurance import Route
from roundbook.records.schemas.health import HealthReading, SyncStatus
from roundbook.records.schemas.injury import Injury
from roundbook.records.schemas.profile import Profile
from roundbook.records.schemas.session import TrainingSession
from roundbook.records.schemas.session_share import SessionShare
from roundbook.records.schemas.strength import Exercise, Template
from roundbook.records.tables import define_record_table
from roundbook.schema import ApiModel


@dataclass(frozen=True)
class RecordType:
    schema: type[ApiModel]
    table: Table


def define_record_type(schema: type[ApiModel], table_name: str) -> RecordType:
    return RecordType(schema, define_record_table(table_name, schema))


RECORD_TYPES: dict[str, RecordType] = {
    "absence": define_record_type(Absence, "absences"),
    "belt": define_record_type(Belt, "belts"),
    "camp": define_record_type(Camp, "camps"),
    "coachMessage": define_record_type(CoachMessage, "coach_messages"),
    "competition": define_record_type(Competition, "competitions"),
    "exercise": define_record_type(Exercise, "exercises"),
    "healthReading": define_record_type(HealthReading, "health_readings"),
    "injury": define_record_type(Injury, "injuries"),
    "partner": define_record_type(Partner, "partners"),
    "profile": define_record_type(Profile, "profiles"),
    "route": define_record_type(Route, "routes"),
    "session": define_record_type(TrainingSession, "training_sessions"),
    "sessionShare": define_record_type(SessionShare, "session_shares"),
    "skill": define_record_type(Skill, "skills"),
    "syncStatus": define_record_type(SyncStatus, "sync_statuses"),
    "template": define_record_type(Template, "templates"),
    "weighIn": define_record_type(WeighIn, "weigh_ins"),
}

SESSIONS = RECORD_TYPES["session"].table
# Serves the gym leaderboard, which totals one week of each member's sessions.
Index(None, SESSIONS.c.user_id, SESSIONS.c.local_date)
