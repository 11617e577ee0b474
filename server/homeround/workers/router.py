from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, status

from homeround.auth.dependencies import AdministratorContext, CoordinatorContext, WorkerContext
from homeround.core.dependencies import AppResources
from homeround.core.fields import MAX_YEAR, MIN_YEAR
from homeround.core.schemas import ItemList
from homeround.workers import invitations, leave, profile, service
from homeround.workers.schemas import (
    ContactDetailsUpdate,
    InvitationsCreate,
    LeaveBalanceResponse,
    LeaveBalanceUpdate,
    Me,
    PasswordLink,
    WorkerAccount,
    WorkerCreate,
    WorkerInvitation,
    WorkerUpdate,
)

router = APIRouter(tags=["workers"])


@router.get("/me")
async def get_profile(context: WorkerContext) -> Me:
    return await profile.get_profile(context)


@router.patch("/me")
async def update_profile(body: ContactDetailsUpdate, context: WorkerContext) -> Me:
    return await profile.update_profile(context, body)


@router.get("/admin/workers")
async def list_workers(context: CoordinatorContext) -> ItemList[WorkerAccount]:
    return ItemList(items=await service.list_accounts(context))


@router.post("/admin/workers", status_code=status.HTTP_201_CREATED)
async def invite_worker(
    body: WorkerCreate, request: Request, context: AdministratorContext, resources: AppResources
) -> WorkerInvitation:
    return await service.invite_worker(context, resources, body, str(request.base_url))


@router.post("/admin/invitations")
async def create_invitations(
    body: InvitationsCreate,
    request: Request,
    context: AdministratorContext,
    resources: AppResources,
) -> ItemList[WorkerInvitation]:
    base_url = str(request.base_url)
    items = await invitations.invite_workers(context, resources, body.worker_ids, base_url)
    return ItemList(items=items)


@router.get("/admin/workers/{worker_id}")
async def get_worker(worker_id: UUID, context: CoordinatorContext) -> WorkerAccount:
    return await service.get_account(context, worker_id)


@router.patch("/admin/workers/{worker_id}")
async def update_worker(
    worker_id: UUID, body: WorkerUpdate, context: AdministratorContext
) -> WorkerAccount:
    return await service.update_worker(context, worker_id, body)


@router.get("/admin/workers/{worker_id}/leave-balances")
async def list_leave_balances(
    worker_id: UUID, context: CoordinatorContext
) -> ItemList[LeaveBalanceResponse]:
    balances = await leave.list_leave_balances(context, worker_id)
    return ItemList(items=[LeaveBalanceResponse.model_validate(balance) for balance in balances])


@router.put("/admin/workers/{worker_id}/leave-balances/{year}")
async def set_leave_balance(
    worker_id: UUID,
    year: Annotated[int, Path(ge=MIN_YEAR, le=MAX_YEAR)],
    body: LeaveBalanceUpdate,
    context: AdministratorContext,
) -> LeaveBalanceResponse:
    balance = await leave.set_leave_balance(context, worker_id, year, body)
    return LeaveBalanceResponse.model_validate(balance)


@router.post("/admin/workers/{worker_id}/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out_worker(worker_id: UUID, context: AdministratorContext) -> None:
    await service.sign_out_worker(context, worker_id)


@router.post("/admin/workers/{worker_id}/password-link")
async def replace_password_link(
    worker_id: UUID, request: Request, context: AdministratorContext, resources: AppResources
) -> PasswordLink:
    return await service.replace_password_link(context, resources, worker_id, str(request.base_url))
