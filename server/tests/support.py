import asyncio
import inspect
import socket
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(get_result):
    """Poll `get_result`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.05)


def list_invalid_fields(response):
    assert response.status_code == 422, response.text
    assert response.json()["code"] == "invalid_input"
    return [error["field"] for error in response.json()["fields"]]
