from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from evenday.core.errors import ApiError

MEGABYTE = 1024 * 1024
MAX_BODY_BYTES = 10 * MEGABYTE


class BodyTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        message = f"The request exceeds the limit of {max_bytes // MEGABYTE} MB."
        super().__init__(413, "too_large", message)


class BodyLimitMiddleware:
    """Refuses oversized bodies before they are buffered.

    Starlette's own middleware answers in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await BodyTooLargeError(max_bytes).build_response()(scope, receive, send)

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
