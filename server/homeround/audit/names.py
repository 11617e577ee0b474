"""Finds the names of the rows that audit events refer to."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.administrations.models import Administration
from homeround.exports.expressions import (
    select_by_id,
    select_full_name,
    select_label,
    select_medication_name,
)
from homeround.exports.labels import FOLLOW_UP_CAUSE_LABELS
from homeround.follow_ups.models import FollowUp
from homeround.rejected_actions.models import RejectedAction
from homeround.schedules.models import CareSchedule
from homeround.tasks.models import Task
from homeround.verifications.models import PillVerification
from homeround.workers.models import LeaveBalance, Worker

ROW_ID = func.unnest(bindparam("row_ids", type_=ARRAY(Uuid))).column_valued("row_id")
VERIFIED_ADMINISTRATION_ID = select_by_id(PillVerification.administration_id, ROW_ID)

# Ids are unique across tables, and `coalesce` stops at the first table that has the row.
SELECT_NAMES = select(
    ROW_ID,
    func.coalesce(
        select_full_name(Worker, ROW_ID),
        select_by_id(Task.title, ROW_ID),
        select_medication_name(select_by_id(Administration.medication_id, ROW_ID)),
        select_medication_name(ROW_ID),
        select_by_id(CareSchedule.description, ROW_ID),
        select_label(select_by_id(FollowUp.cause, ROW_ID), FOLLOW_UP_CAUSE_LABELS),
        select_medication_name(
            select_by_id(Administration.medication_id, VERIFIED_ADMINISTRATION_ID)
        ),
        select_full_name(Worker, select_by_id(LeaveBalance.worker_id, ROW_ID)),
        select_full_name(Worker, select_by_id(RejectedAction.worker_id, ROW_ID)),
    ),
)


async def load_names(session: AsyncSession, row_ids: Collection[UUID]) -> dict[str, str]:
    """Return names by the string form of each id. An erased row has no entry."""
    rows = await session.execute(SELECT_NAMES, {"row_ids": list(row_ids)})
    return {str(row_id): name for row_id, name in rows if name is not None}
