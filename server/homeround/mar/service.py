import calendar
from datetime import date
from uuid import UUID

from homeround.audit.service import record_audit_event
from homeround.core.context import ServiceContext
from homeround.core.local_time import list_dates
from homeround.database.queries import get_row
from homeround.doses.history_query import load_dose_history
from homeround.mar.rules import build_mar_rows, get_chart_range
from homeround.mar.schemas import MarChart, MarServiceUser
from homeround.service_users.models import ServiceUser


async def read_mar_chart(context: ServiceContext, service_user_id: UUID, month: date) -> MarChart:
    """Return the chart of the month that contains `month`, and audit the read."""
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    _, day_count = calendar.monthrange(month.year, month.month)
    dates = list_dates(month.replace(day=1), month.replace(day=day_count))
    time_range = get_chart_range(dates, context.zone)
    history = await load_dose_history(context.session, service_user_id, time_range)
    chart = MarChart(
        month=f"{month:%Y-%m}",
        service_user=MarServiceUser.model_validate(service_user),
        rows=build_mar_rows(history, dates, context.zone),
    )
    await record_audit_event(
        context,
        entity=ServiceUser.__tablename__,
        entity_id=service_user_id,
        action="read_mar",
        new_values={"month": chart.month},
        service_user_id=service_user_id,
    )
    return chart
