from uuid import UUID

from fastapi import APIRouter

from homeround.auth.dependencies import WorkerContext
from homeround.core.schemas import ItemList
from homeround.service_users import profile
from homeround.service_users.admin_router import router as admin_router
from homeround.service_users.schemas import DirectoryEntry, ServiceUserProfile

router = APIRouter(tags=["service users"])
router.include_router(admin_router)


@router.get("/service-users")
async def list_directory(context: WorkerContext) -> ItemList[DirectoryEntry]:
    return ItemList(items=await profile.list_directory(context))


@router.get("/service-users/{service_user_id}")
async def get_service_user_profile(
    context: WorkerContext, service_user_id: UUID
) -> ServiceUserProfile:
    return await profile.read_profile(context, service_user_id)
