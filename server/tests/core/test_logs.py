import asyncio
import logging
import subprocess
import sys
import textwrap

import pytest
from aiosmtplib import SMTPRecipientRefused, SMTPRecipientsRefused
from celery import Celery
from httpx import ASGITransport, AsyncClient
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import IntegrityError
from websockets.asyncio.client import connect

from dev.api_process import EXECUTABLE, LISTENING_PATTERN, build_environment
from homeround.core.access_log import AccessLogMiddleware
from homeround.core.logs import ACCESS_LOGGER_NAME, RedactingFormatter

# A stack quotes source lines, so these values must not be written in the tests' statements.
NAME = "Margaret"
EMAIL = "margaret@example.com"

logger = logging.getLogger("homeround.test")


@pytest.fixture
def get_log(caplog):
    """Return a function that formats the captured records, and fails if they hold NAME."""
    caplog.set_level(logging.INFO, ACCESS_LOGGER_NAME)

    def format_records():
        log = "\n".join(map(RedactingFormatter().format, caplog.records))
        assert NAME.lower() not in log.lower()
        return log

    return format_records


@pytest.fixture
def logged_client(app):
    return AsyncClient(transport=ASGITransport(AccessLogMiddleware(app)), base_url="https://test")


@pytest.mark.parametrize(
    ("url", "expected_start"),
    [
        (f"/health?search={NAME}", "GET get_health 200"),
        (f"/admin/workers/{NAME}", "GET get_worker 401"),
        (f"/set-password/%23token={NAME}", "GET - 200"),
        (f"/{NAME}", "GET - 404"),
    ],
)
async def test_access_log_omits_the_url(logged_client, get_log, url, expected_start):
    await logged_client.get(url)
    assert get_log().startswith(expected_start)


async def test_access_log_keeps_ids(logged_client, get_log, worker):
    await logged_client.get(f"/admin/workers/{worker.id}")
    assert get_log().startswith(f"GET get_worker {worker.id} 401")


async def test_server_process_logs_no_query_string(settings, database):
    with subprocess.Popen(  # noqa: ASYNC220 - nothing else runs on the event loop
        [EXECUTABLE, "serve", "--port=0"],
        env=build_environment(settings),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            base_url = next(filter(None, map(LISTENING_PATTERN.search, process.stdout)))[1]
            async with AsyncClient(trust_env=False, timeout=60) as client:
                await client.get(f"{base_url}/health?search={NAME}")
            async with connect(f"{base_url.replace('http', 'ws')}/events?name={NAME}", proxy=None):
                pass
        finally:
            process.terminate()
        log = process.stdout.read()
    assert [text in log for text in ("get_health 200", "/events", NAME)] == [True, True, False]


def test_database_error_keeps_only_its_code_and_constraint(factory, get_log):
    factory.create_worker(email=EMAIL)
    with pytest.raises(IntegrityError, match=EMAIL) as error_info:
        factory.create_worker(email=EMAIL)
    logger.error("Failed", exc_info=error_info.value)
    assert "Caused by UniqueViolation (23505 worker uq_worker_email)" in get_log()


def test_validation_error_keeps_its_stack(get_log):
    with pytest.raises(ValidationError, match=NAME) as error_info:
        TypeAdapter(int).validate_python(NAME)
    logger.error("Failed", exc_info=error_info.value)
    assert "in test_validation_error_keeps_its_stack" in get_log()


def test_exception_passed_as_an_argument_keeps_only_its_code(get_log):
    logger.warning("Failed: %s", SMTPRecipientsRefused([SMTPRecipientRefused(550, EMAIL, EMAIL)]))
    assert get_log() == "Failed: SMTPRecipientsRefused (550)"


def test_failed_celery_task_keeps_the_types_of_its_errors(get_log, caplog):
    @Celery(set_as_current=False).task(shared=False)
    def raise_errors():
        raise ExceptionGroup(NAME, [KeyError(NAME)])

    raise_errors.apply()
    assert NAME in caplog.text
    assert "Caused by KeyError" in get_log()


async def test_unretrieved_asyncio_error_keeps_its_type(get_log):
    asyncio.Future().set_exception(KeyError(NAME))
    assert "KeyError" in get_log()


def test_warning_and_uncaught_error_are_redacted():
    script = """
        import sys, warnings
        from homeround.core.logs import configure_logging
        configure_logging()
        warnings.warn(sys.argv[1])
        raise KeyError(sys.argv[1])
    """
    command = [sys.executable, "-c", textwrap.dedent(script), NAME]
    log = subprocess.run(command, capture_output=True, text=True).stderr
    assert [word in log for word in ("UserWarning", "KeyError", NAME)] == [True, True, False]
