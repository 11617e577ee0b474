from typing import Annotated

from fastapi import APIRouter, Query

from homeround.audit import queries
from homeround.audit.schemas import AuditEventQuery, AuditEventResponse
from homeround.auth.dependencies import CoordinatorContext
from homeround.core.schemas import Page

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-events")
async def list_audit_events(
    context: CoordinatorContext, query: Annotated[AuditEventQuery, Query()]
) -> Page[AuditEventResponse]:
    return await queries.list_audit_events(context, query)
