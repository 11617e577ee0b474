"""Runs the production command line in a child process, for tests and benchmarks."""

import asyncio
import os
import re
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from pathlib import Path
from typing import NamedTuple

from homeround.settings import Settings

EXECUTABLE = Path(sys.executable).with_name("homeround")
LISTENING_PATTERN = re.compile(r"running on (http://\S+)")


class ServerProcess(NamedTuple):
    base_url: str
    pid: int


def build_environment(settings: Settings) -> dict[str, str]:
    inherited = {name: value for name, value in os.environ.items() if "HOMEROUND" not in name}
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "HOMEROUND_SECRET_KEY": settings.secret_key.get_secret_value(),
        "HOMEROUND_ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
        "HOMEROUND_MEDIA_DIRECTORY": str(settings.media_directory),
    }


@asynccontextmanager
async def run_api_process(settings: Settings) -> AsyncIterator[str]:
    """Run `homeround serve` on a free port, and yield its address."""
    command = [str(EXECUTABLE), "serve", "--port=0"]
    async with run_server_process(command, build_environment(settings)) as process:
        yield process.base_url


@asynccontextmanager
async def run_server_process(
    command: Sequence[str], environment: Mapping[str, str]
) -> AsyncIterator[ServerProcess]:
    """Run `command`, which starts Uvicorn, and yield once it listens."""
    process = await asyncio.create_subprocess_exec(
        *command, env=environment, stdout=asyncio.subprocess.DEVNULL, stderr=asyncio.subprocess.PIPE
    )
    assert process.stderr is not None
    base_url = await _read_base_url(process.stderr)
    # The child blocks if its pipe fills.
    remaining_log = asyncio.create_task(process.stderr.read())
    try:
        yield ServerProcess(base_url, process.pid)
    finally:
        process.terminate()
        await asyncio.gather(process.wait(), remaining_log)


async def _read_base_url(log: asyncio.StreamReader) -> str:
    output = ""
    async for line in log:
        output += line.decode()
        if match := LISTENING_PATTERN.search(output):
            return match[1]
    raise RuntimeError(f"`homeround serve` exited during start-up:\n{output}")
