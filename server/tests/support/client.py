from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from pydantic_core import to_jsonable_python

from homeround.auth.access_tokens import encode_access_token

BASE_URL = "https://homeround.test"


class SignedInClient(AsyncClient):
    """A client whose access token stays valid however far a test moves the clock.

    JSON bodies may hold UUIDs, dates and datetimes.
    """

    def __init__(self, app, claims):
        super().__init__(transport=ASGITransport(app), base_url=BASE_URL)
        self.claims = claims
        self._clock = app.state.resources.clock
        self._secret_key = app.state.resources.settings.secret_key

    def create_access_token(self):
        return encode_access_token(self.claims, self._secret_key, self._clock.get_time())

    def build_request(self, method, url, *, json=None, **options):
        request = super().build_request(method, url, json=to_jsonable_python(json), **options)
        request.headers.setdefault("Authorization", f"Bearer {self.create_access_token()}")
        return request

    async def post_action(self, path, *, device_time=None, **fields):
        """Send a queued write. By default the device is online and its clock is correct."""
        device_time = device_time or self._clock.get_time()
        body = {"client_id": uuid4(), "device_at": device_time, **fields}
        return await self.post(path, json=body, headers={"X-Device-Time": device_time.isoformat()})
