import json
import re
from collections.abc import Mapping
from itertools import islice

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from evenday.core.errors import ApiError

MEGABYTE = 1024 * 1024
MAX_BODY_BYTES = 10 * MEGABYTE
# Parsing 10 MB of `[{},{},...]` takes 250 MB. The largest valid request has about 16,000 tokens.
MAX_JSON_TOKEN_COUNT = 100_000
# A string, an opening bracket or a comma. The optional closing quote keeps the scan linear.
JSON_TOKEN_PATTERN = re.compile(r'"(?:[^"\\]++|\\.)*+"?|[\[{,]')


class BodyTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        message = f"The request exceeds the limit of {max_bytes // MEGABYTE} MB."
        super().__init__(413, "too_large", message)


def enforce_json_token_limit(body: bytes) -> None:
    if len(body) <= MAX_JSON_TOKEN_COUNT:
        return
    tokens = JSON_TOKEN_PATTERN.finditer(body.decode(json.detect_encoding(body), "replace"))
    if any(islice(tokens, MAX_JSON_TOKEN_COUNT, None)):
        message = f"The request exceeds the limit of {MAX_JSON_TOKEN_COUNT:,} JSON tokens."
        raise ApiError(413, "too_large", message)


class BodyLimitMiddleware:
    """Refuses oversized bodies before they are buffered or parsed.

    The paths in `max_bytes_by_upload_path` take files; all others take JSON.
    Starlette's own middleware answers in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp, max_bytes_by_upload_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_upload_path = max_bytes_by_upload_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_upload_path.get(scope["path"], MAX_BODY_BYTES)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await BodyTooLargeError(max_bytes).build_response()(scope, receive, send)

        is_json = scope["path"] not in self.max_bytes_by_upload_path
        json_chunks: list[bytes] = []
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            chunk = message.get("body", b"")
            received_bytes += len(chunk)
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            if is_json:
                json_chunks.append(chunk)
                if not message.get("more_body"):
                    enforce_json_token_limit(b"".join(json_chunks))
                    json_chunks.clear()
            return message

        await self.app(scope, receive_within_limit, send)
