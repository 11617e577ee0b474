from datetime import datetime
from typing import Literal

from pydantic import Field

from homeround.core.schemas import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"
    periodic_jobs_last_ran_at: datetime | None = Field(
        description="The oldest time in `periodic_jobs`, so one failing job makes it stale."
    )
    periodic_jobs: dict[str, datetime] = Field(description="Each job's last successful run.")
