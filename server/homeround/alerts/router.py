from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from homeround.alerts import admin_service, inbox
from homeround.alerts.schemas import (
    AlertPage,
    GeneralAlertCreate,
    GeneralAlertResult,
    ReadAllRequest,
    UnreadChange,
)
from homeround.auth.dependencies import CoordinatorContext, WorkerContext
from homeround.core.pagination import PageQuery
from homeround.core.schemas import Page

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(query: Annotated[PageQuery, Query()], context: WorkerContext) -> AlertPage:
    return await inbox.list_alerts(context, query)


@router.post("/alerts/read-all", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_alerts_read(context: WorkerContext, body: ReadAllRequest | None = None) -> None:
    await inbox.mark_all_alerts_read(context, body.created_until if body else None)


@router.post("/alerts/{alert_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_alert_read(alert_id: UUID, context: WorkerContext) -> None:
    await inbox.mark_alert_read(context, alert_id)


@router.post("/admin/alerts", status_code=status.HTTP_201_CREATED)
async def send_general_alert(
    body: GeneralAlertCreate, context: CoordinatorContext
) -> GeneralAlertResult:
    return GeneralAlertResult(recipient_count=await admin_service.send_general_alert(context, body))


@router.get("/admin/unread-changes")
async def list_unread_changes(
    query: Annotated[PageQuery, Query()], context: CoordinatorContext
) -> Page[UnreadChange]:
    return await admin_service.list_unread_changes(context, query)
