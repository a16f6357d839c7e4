from typing import Literal

from pydantic import Field

from roundbook.schema import ApiModel, LocalDate, Notes, Timestamp


class HealthReading(ApiModel):
    date: LocalDate
    metric: Literal["sleep_min", "hrv_sdnn_ms", "hrv_rmssd_ms", "resting_hr"]
    source: Literal["manual", "healthkit", "health_connect"]
    value: float = Field(gt=0, le=1_440)


class SyncStatus(ApiModel):
    """The last health store run of one device."""

    kind: Literal["health"]
    last_run_at: Timestamp
    last_error: Notes | None
