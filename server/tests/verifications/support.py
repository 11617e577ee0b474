from io import BytesIO

from PIL import Image

from homeround.verifications.jobs import analyze_pending_verifications


def build_image(size=(120, 160), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photos(client, administration, before=None, after=None, **fields):
    return await client.post(
        "/verifications",
        data={"administration_id": str(administration.id), **fields},
        files={
            "before_image": ("before.jpg", build_image() if before is None else before),
            "after_image": ("after.jpg", build_image() if after is None else after),
        },
    )


async def fetch_result(client, verification_id):
    return (await client.get(f"/verifications/{verification_id}")).json()


async def verify_photos(client, job_resources, administration, analyzer, **photos):
    verification_id = (await post_photos(client, administration, **photos)).json()["id"]
    await analyze_pending_verifications(job_resources, analyzer)
    return await fetch_result(client, verification_id)
