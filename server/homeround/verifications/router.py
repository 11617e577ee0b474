import asyncio
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Response, UploadFile

from homeround.auth.dependencies import Claims, WorkerContext, open_request_context
from homeround.core.dependencies import AppResources
from homeround.verifications import service
from homeround.verifications.photos import sanitise_photo
from homeround.verifications.schemas import PhotoKind, VerificationResponse

router = APIRouter(prefix="/verifications", tags=["verifications"])


async def read_photo(field: str, upload: UploadFile) -> bytes:
    """Call this before the transaction begins, so that decoding holds no database connection."""
    return await asyncio.to_thread(sanitise_photo, field, await upload.read())


@router.post("")
async def create_verification(
    resources: AppResources,
    claims: Claims,
    administration_id: Annotated[UUID, Form()],
    before_image: UploadFile,
    after_image: UploadFile,
    client_id: Annotated[UUID | None, Form()] = None,
) -> VerificationResponse:
    """Upload two JPEGs, each of at most 5 MB and 16 megapixels."""
    before_jpeg = await read_photo("before_image", before_image)
    after_jpeg = await read_photo("after_image", after_image)
    async with open_request_context(resources, claims) as context:
        return await service.create_verification(
            context,
            resources.media_store,
            client_id=client_id or uuid4(),
            administration_id=administration_id,
            before_jpeg=before_jpeg,
            after_jpeg=after_jpeg,
        )


@router.post("/{verification_id}/retake")
async def retake_verification_photo(
    resources: AppResources,
    claims: Claims,
    verification_id: UUID,
    after_image: UploadFile,
    client_id: Annotated[UUID | None, Form()] = None,
) -> VerificationResponse:
    """Create a verification from an `unable` one's before photo and a new after photo."""
    after_jpeg = await read_photo("after_image", after_image)
    async with open_request_context(resources, claims) as context:
        return await service.retake_after_photo(
            context,
            resources.media_store,
            client_id=client_id or uuid4(),
            verification_id=verification_id,
            after_jpeg=after_jpeg,
        )


@router.get("/{verification_id}")
async def get_verification(context: WorkerContext, verification_id: UUID) -> VerificationResponse:
    return await service.get_verification(context, verification_id)


@router.get(
    "/{verification_id}/photos/{kind}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_verification_photo(
    context: WorkerContext, resources: AppResources, verification_id: UUID, kind: PhotoKind
) -> Response:
    jpeg = await service.load_photo(context, resources.media_store, verification_id, kind)
    return Response(jpeg, media_type="image/jpeg")
