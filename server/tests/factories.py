from uuid import uuid4


def build_write(record_type, data, record_id=None, updated_at=1_000):
    return {
        "type": record_type,
        "id": str(record_id or uuid4()),
        "updatedAt": updated_at,
        "data": data,
    }


def build_session_write(record_id=None, updated_at=1_000, **overrides):
    data = {
        "discipline": "bjj",
        "source": "manual",
        "externalId": None,
        "mergedIds": [],
        "startAt": "2027-01-07T18:30:00.000Z",
        "utcOffsetMin": 0,
        "localDate": "2027-01-07",
        "durationMin": 90,
        "intensity": 7,
        "load": 630,
        "routineName": None,
        "activityName": None,
        "notes": "",
        "tags": [],
        "sessionType": "class",
        "attire": "gi",
        "rounds": [{"workSec": 300, "restSec": 60, "avgHr": None}],
        "techniques": [],
        "sparringNotes": [],
        "competitionId": None,
        "exercises": [],
        "distanceM": None,
        "distanceUnit": None,
        "movingSec": None,
        "intervals": [],
        "avgHr": None,
        "hrZoneSec": None,
    }
    return build_write("session", data | overrides, record_id, updated_at)


def build_route_write(point_count, record_id=None):
    points = [[51.123456, -0.123456, 12.5, index] for index in range(point_count)]
    data = {"startAt": "2027-01-07T18:30:00.000Z", "points": points}
    return build_write("route", data, record_id)
