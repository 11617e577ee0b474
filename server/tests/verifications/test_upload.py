import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from homeround.audit.models import AuditEvent
from homeround.verifications.models import PillVerification
from homeround.verifications.photos import MAX_BYTE_COUNT
from homeround.verifications.rules import ANALYSIS_TIMEOUT
from tests.verifications.support import build_image, post_photos


def build_image_with_damaged_exif():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renumbers the text tag Make as XResolution, which must hold a number.
    return build_image(exif=exif).replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02", 1)


async def download_photo(client, verification_id, kind="before"):
    return await client.get(f"/verifications/{verification_id}/photos/{kind}")


async def upload_and_download(client, administration, photo):
    response = await post_photos(client, administration, before=photo)
    return (await download_photo(client, response.json()["id"])).content


async def post_retake(client, verification_id):
    files = {"after_image": ("after.jpg", build_image((30, 40)))}
    return await client.post(f"/verifications/{verification_id}/retake", files=files)


async def test_upload_creates_pending_verification(worker_client, administration):
    response = await post_photos(worker_client, administration)
    assert (response.status_code, response.json()["status"]) == (200, "pending")


async def test_upload_is_audited(database, worker, verification_id):
    assert database.get_row(AuditEvent, entity_id=verification_id).actor_id == worker.id


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b"", 422, "invalid_image", id="empty"),
        pytest.param(b"not an image", 422, "invalid_image", id="text"),
        pytest.param(build_image(image_format="PNG"), 422, "invalid_image", id="png"),
        pytest.param(build_image()[:-200], 422, "invalid_image", id="truncated_data"),
        pytest.param(build_image()[:30], 422, "invalid_image", id="truncated_header"),
        pytest.param(build_image_with_damaged_exif(), 422, "invalid_image", id="damaged_exif"),
        pytest.param(build_image() + bytes(MAX_BYTE_COUNT), 413, "image_too_large", id="bytes"),
        pytest.param(build_image((4001, 4000)), 413, "image_too_large", id="pixels"),
    ],
)
async def test_invalid_photo_is_refused(
    worker_client, database, administration, content, expected_status, expected_code
):
    response = await post_photos(worker_client, administration, after=content)
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json()["details"]["field"] == "after_image"
    assert database.list_rows(PillVerification) == []


async def test_both_photos_are_required(worker_client, administration):
    response = await worker_client.post(
        "/verifications",
        data={"administration_id": str(administration.id)},
        files={"before_image": ("before.jpg", build_image())},
    )
    assert response.json()["code"] == "validation_failed"


async def test_metadata_is_removed(worker_client, administration):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Orchard Close"
    photo = build_image(exif=exif, comment="Orchard Close", xmp=b"Orchard Close")
    assert b"Orchard" not in await upload_and_download(worker_client, administration, photo)


async def test_photo_is_stored_upright_at_1600_pixels(worker_client, administration):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = build_image((2000, 1500), exif=exif)
    stored = await upload_and_download(worker_client, administration, photo)
    assert Image.open(BytesIO(stored)).size == (1200, 1600)


async def test_photos_are_encrypted_on_disk(settings, verification_id):
    contents = [path.read_bytes() for path in settings.media_directory.glob("*/*")]
    assert len(contents) >= 2
    assert not any(b"JFIF" in content for content in contents)


async def test_concurrent_replays_create_one_verification(worker_client, database, administration):
    client_id = str(uuid4())
    responses = await asyncio.gather(
        *(post_photos(worker_client, administration, client_id=client_id) for _ in range(3))
    )
    assert [response.json()["id"] for response in responses] == [client_id] * 3
    assert len(database.list_rows(PillVerification)) == 1


async def test_client_id_of_another_administration_is_refused(
    worker_client, factory, visit, medication, verification_id
):
    other_administration = factory.create_administration(visit, medication)
    response = await post_photos(worker_client, other_administration, client_id=verification_id)
    assert response.status_code == 409


async def test_client_id_of_a_hidden_verification_is_refused(
    create_client, other_factory, verification_id
):
    service_user, worker = other_factory.create_service_user(), other_factory.create_worker()
    administration = other_factory.create_administration(
        other_factory.create_visit(service_user, worker),
        other_factory.create_medication(service_user),
    )
    response = await post_photos(create_client(worker), administration, client_id=verification_id)
    assert response.status_code == 409


async def test_only_the_author_can_add_photos(admin_client, administration):
    assert (await post_photos(admin_client, administration)).status_code == 403


@pytest.mark.parametrize(
    ("factory_name", "role"), [("factory", "care_worker"), ("other_factory", "administrator")]
)
async def test_unassigned_account_gets_not_found(
    request, create_client, administration, verification_id, factory_name, role
):
    client = create_client(request.getfixturevalue(factory_name).create_worker(role=role))
    responses = [
        await client.get(f"/verifications/{verification_id}"),
        await download_photo(client, verification_id),
        await post_photos(client, administration),
        await post_retake(client, verification_id),
    ]
    assert [response.status_code for response in responses] == [404] * 4


async def test_photo_requires_sign_in(client, verification_id):
    assert (await download_photo(client, verification_id)).status_code == 401


async def test_administrator_gets_uncacheable_photo(admin_client, verification_id):
    headers = (await download_photo(admin_client, verification_id)).headers
    assert (headers["Content-Type"], headers["Cache-Control"]) == ("image/jpeg", "no-store")


async def test_retake_replaces_only_the_after_photo(worker_client, clock, verification_id):
    clock.set_time(clock.get_time() + ANALYSIS_TIMEOUT)
    retake_id = (await post_retake(worker_client, verification_id)).json()["id"]
    photos = [await download_photo(worker_client, retake_id, kind) for kind in ("before", "after")]
    assert [Image.open(BytesIO(photo.content)).size for photo in photos] == [(120, 160), (30, 40)]


async def test_retake_requires_unable_status(worker_client, verification_id):
    response = await post_retake(worker_client, verification_id)
    assert response.json()["code"] == "retake_not_allowed"
