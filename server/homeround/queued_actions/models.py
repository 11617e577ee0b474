from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, WorkerId
from homeround.database.types import Encrypted


class ActionReceipt(OrganisationEntity):
    """The response to a queued write, kept to answer its repeats. `id` is the `client_id`."""

    __tablename__ = "action_receipt"

    worker_id: Mapped[WorkerId]
    request_hash: Mapped[str]
    # Null only within the transaction that inserts the row.
    status_code: Mapped[int | None]
    response_body: Mapped[Any | None] = mapped_column(Encrypted)
    # The service user whose data `response_body` can hold.
    service_user_id: Mapped[ServiceUserId | None]
    recorded_at: Mapped[datetime] = mapped_column(index=True)
