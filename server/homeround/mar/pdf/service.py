from datetime import date
from uuid import UUID

from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.exports.labels import format_full_date, format_full_time
from homeround.exports.pdf.document import PageFrame, render_pdf
from homeround.mar.pdf.layout import create_blank_content, create_chart_content
from homeround.mar.schemas import MarChart
from homeround.mar.service import read_mar_chart
from homeround.service_users.models import ServiceUser


async def read_chart_for_export(
    context: RequestContext, service_user_id: UUID, month: date, *, is_blank: bool
) -> MarChart:
    chart = await read_mar_chart(context, service_user_id, month)
    await record_audit_event(
        context,
        entity=ServiceUser.__tablename__,
        entity_id=service_user_id,
        action="export_blank_mar" if is_blank else "export_mar",
        new_values={"month": chart.month},
        service_user_id=service_user_id,
    )
    return chart


async def render_mar_pdf(context: RequestContext, chart: MarChart, *, is_blank: bool) -> bytes:
    """Run no query, so that the caller can first release the connection of `context`."""
    zone, service_user = context.zone, chart.service_user
    month = date.fromisoformat(f"{chart.month}-01")
    title = "Blank MAR chart" if is_blank else "Medication administration record (MAR)"
    birth_date = service_user.date_of_birth
    frame = PageFrame(
        title=f"{title}, {month:%B %Y}",
        subject=service_user.full_name
        + (f", born {format_full_date(birth_date)}" if birth_date else ""),
        footer=(
            f"Confidential. Created {format_full_time(context.now, zone)}"
            f" by {context.actor.full_name}, {context.organisation.name}."
        ),
        is_landscape=True,
    )
    width = frame.content_width
    if is_blank:
        return await render_pdf(
            frame, lambda: create_blank_content(chart, context.now, zone, width)
        )
    return await render_pdf(frame, lambda: create_chart_content(chart, zone, width))
