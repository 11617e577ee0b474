from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import aliased

from homeround.core.context import ServiceContext
from homeround.core.errors import ValidationFailedError
from homeround.core.pagination import decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.medications.models import Medication
from homeround.queued_actions.enums import ActionType
from homeround.queued_actions.submission import validate_body
from homeround.rejected_actions.definitions import DEFINITION_BY_TYPE
from homeround.rejected_actions.models import RejectedAction
from homeround.rejected_actions.schemas import RejectedActionQuery, RejectedActionResponse
from homeround.service_users.models import ServiceUser
from homeround.tasks.models import Task
from homeround.visits.models import Visit
from homeround.workers.models import Worker

CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])

reviewer = aliased(Worker)
SELECT_REJECTED_ACTIONS = (
    select(
        *RejectedAction.__table__.columns,
        Worker.full_name.label("worker_name"),
        reviewer.full_name.label("decided_by_name"),
        Visit.status.label("visit_status"),
        Visit.planned_start,
        Visit.planned_end,
        ServiceUser.full_name.label("service_user_name"),
        Task.title.label("task_title"),
        Medication.name.label("medication_name"),
        Medication.dose.label("medication_dose"),
    )
    .select_from(RejectedAction)
    .join(Worker, Worker.id == RejectedAction.worker_id)
    .outerjoin(reviewer, reviewer.id == RejectedAction.decided_by)
    .outerjoin(Visit, Visit.id == RejectedAction.visit_id)
    .outerjoin(ServiceUser, ServiceUser.id == RejectedAction.service_user_id)
    .outerjoin(Task, Task.id == RejectedAction.task_id)
    .outerjoin(Medication, Medication.id == RejectedAction.medication_id)
    .order_by(RejectedAction.sequence_number)
)


async def list_rejected_actions(
    context: ServiceContext, query: RejectedActionQuery
) -> Page[RejectedActionResponse]:
    statement = SELECT_REJECTED_ACTIONS.limit(query.limit + 1)
    if query.status != "all":
        statement = statement.where(RejectedAction.status == query.status)
    if query.visit_id is not None:
        statement = statement.where(RejectedAction.visit_id == query.visit_id)
    if query.worker_id is not None:
        statement = statement.where(RejectedAction.worker_id == query.worker_id)
    if query.cursor is not None:
        sequence_number = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(RejectedAction.sequence_number > sequence_number)

    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: row.sequence_number)
    items = []
    for row in page_rows:
        item = RejectedActionResponse.model_validate(row)
        item.can_accept = row.visit_id is not None and _is_valid(row.action_type, row.payload)
        items.append(item)
    return Page[RejectedActionResponse](items=items, next_cursor=next_cursor)


def _is_valid(action_type: ActionType, payload: dict[str, object]) -> bool:
    try:
        validate_body(DEFINITION_BY_TYPE[action_type].request_model, payload)
    except ValidationFailedError:
        return False
    return True
