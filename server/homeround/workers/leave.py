"""Annual leave balances, one for each worker and calendar year."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from homeround.audit.service import record_audit_event, update_with_audit
from homeround.core.context import ServiceContext
from homeround.core.local_time import get_local_date
from homeround.database.queries import check_version, get_row, lock_row
from homeround.events.service import publish_event
from homeround.workers.models import LeaveBalance, Worker
from homeround.workers.schemas import LeaveBalanceUpdate


def get_current_year(context: ServiceContext) -> int:
    return get_local_date(context.now, context.zone).year


async def find_current_leave_balance(
    context: ServiceContext, worker_id: UUID
) -> LeaveBalance | None:
    return await _find_leave_balance(context, worker_id, get_current_year(context))


async def list_leave_balances(context: ServiceContext, worker_id: UUID) -> Sequence[LeaveBalance]:
    await get_row(context.session, Worker, worker_id)
    statement = select(LeaveBalance).filter_by(worker_id=worker_id).order_by(LeaveBalance.year)
    return (await context.session.scalars(statement)).all()


async def set_leave_balance(
    context: ServiceContext, worker_id: UUID, year: int, request: LeaveBalanceUpdate
) -> LeaveBalance:
    # The lock on the worker serialises two first writes of one year.
    await lock_row(context.session, Worker, worker_id)
    balance = await _find_leave_balance(context, worker_id, year)
    if balance is None:
        values = {"worker_id": worker_id, "year": year, **request.get_changes()}
        balance = LeaveBalance(org_id=context.org_id, **values)
        context.session.add(balance)
        await context.session.flush()
        await record_audit_event(
            context,
            entity=LeaveBalance.__tablename__,
            entity_id=balance.id,
            action="create",
            new_values=values,
        )
    else:
        check_version(balance, request.expected_version)
        await update_with_audit(context, balance, request.get_changes())
    await publish_event(context, "worker", worker_id, [worker_id])
    return balance


async def _find_leave_balance(
    context: ServiceContext, worker_id: UUID, year: int
) -> LeaveBalance | None:
    statement = select(LeaveBalance).filter_by(worker_id=worker_id, year=year)
    return (await context.session.scalars(statement)).one_or_none()
