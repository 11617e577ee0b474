"""The signed-in worker's own details."""

from homeround.audit.service import update_with_audit
from homeround.core.context import RequestContext
from homeround.database.queries import lock_row
from homeround.events.service import publish_event
from homeround.workers.leave import find_current_leave_balance
from homeround.workers.models import Worker
from homeround.workers.schemas import ContactDetailsUpdate, Me, WorkerProfile


async def get_profile(context: RequestContext) -> Me:
    return Me(
        **dict(WorkerProfile.model_validate(context.actor)),
        leave_balance=await find_current_leave_balance(context, context.actor.id),
        organisation=context.organisation,
    )


async def update_profile(context: RequestContext, request: ContactDetailsUpdate) -> Me:
    worker = await lock_row(context.session, Worker, context.actor.id)
    if await update_with_audit(context, worker, request.model_dump(exclude_unset=True)):
        await publish_event(context, "worker", worker.id, [worker.id])
    return await get_profile(context)
