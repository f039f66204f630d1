import asyncio
import json

from websockets.asyncio.client import connect

from tests.support import TIMEOUT_SECONDS


def connect_socket(address):
    return connect(f"ws://{address}/live", proxy=None, open_timeout=TIMEOUT_SECONDS)


async def receive_message(socket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await socket.recv())
