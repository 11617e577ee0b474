from fastapi import APIRouter

from homeround.core.dependencies import AppResources
from homeround.health import service
from homeround.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(resources: AppResources) -> HealthResponse:
    return await service.get_health(resources.database)
