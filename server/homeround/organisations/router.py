from fastapi import APIRouter

from homeround.auth.dependencies import AdministratorContext, CoordinatorContext
from homeround.organisations import service
from homeround.organisations.schemas import OrganisationSettings, OrganisationUpdate, SetupChecklist

router = APIRouter(prefix="/admin/organisation", tags=["organisations"])


@router.get("")
async def get_organisation(context: CoordinatorContext) -> OrganisationSettings:
    return OrganisationSettings.model_validate(context.organisation)


@router.patch("")
async def update_organisation(
    body: OrganisationUpdate, context: AdministratorContext
) -> OrganisationSettings:
    return OrganisationSettings.model_validate(await service.update_organisation(context, body))


@router.get("/setup-checklist")
async def get_setup_checklist(context: CoordinatorContext) -> SetupChecklist:
    return await service.get_setup_checklist(context)
