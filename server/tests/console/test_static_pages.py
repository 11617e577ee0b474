import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from homeround.console.static_pages import mount_static_pages
from tests.support.client import BASE_URL


def create_page_client(console_directory):
    app = FastAPI()
    mount_static_pages(app, console_directory)
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL, follow_redirects=True)


@pytest.fixture
def page_client(tmp_path):
    (tmp_path / "dist/assets").mkdir(parents=True)
    (tmp_path / "dist/index.html").write_text("console")
    (tmp_path / "dist/assets/main-1a2b.js").write_text("script")
    (tmp_path / "private.txt").write_text("private")
    return create_page_client(tmp_path / "dist")


@pytest.mark.parametrize("path", ["/console", "/console/", "/console/workers/42"])
async def test_client_side_route_gets_the_uncached_index_page(page_client, path):
    response = await page_client.get(path)

    assert (response.text, response.headers["Cache-Control"]) == ("console", "no-cache")


@pytest.mark.parametrize("path", ["/console/", "/set-password/"])
async def test_page_has_a_strict_content_security_policy(page_client, path):
    policy = (await page_client.get(path)).headers["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "unsafe" not in policy


async def test_hashed_asset_is_immutable(page_client):
    response = await page_client.get("/console/assets/main-1a2b.js")

    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize("path", ["assets/missing.js", "%2e%2e/private.txt", "a%00.js"])
async def test_file_outside_the_build_is_not_found(page_client, path):
    assert (await page_client.get(f"/console/{path}")).status_code == 404


async def test_missing_build_names_the_command(tmp_path):
    response = await create_page_client(tmp_path / "missing").get("/console/")

    assert "npm run build" in response.text
