"""Download links that need no Authorization header, for media players and file downloaders."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from fastapi.responses import FileResponse
from itsdangerous import BadData, URLSafeTimedSerializer

from evenday.core.errors import NotFoundError
from evenday.core.settings import get_settings

LINK_LIFETIME = timedelta(hours=24)


class InvalidLinkError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("The link is invalid or has expired.")


@dataclass(frozen=True)
class LinkSigner:
    """Signs links to `path`. The token is in the query string, which is never logged.

    A signature outlives its resource, so the route must look the resource up on each download.
    """

    path: str

    def create_serializer(self) -> URLSafeTimedSerializer:
        # itsdangerous signs with the last key and verifies with all of them.
        return URLSafeTimedSerializer(get_settings().accepted_secret_keys[::-1], salt=self.path)

    def build_url(self, user_id: UUID, resource_id: UUID) -> str:
        token = self.create_serializer().dumps([user_id.hex, resource_id.hex])
        return f"{get_settings().public_url}{self.path}?token={token}"

    def verify_token(self, token: str) -> tuple[UUID, UUID]:
        """Return the user id and resource id in `token`, or raise `InvalidLinkError`."""
        max_age = int(LINK_LIFETIME.total_seconds())
        try:
            user_id, resource_id = self.create_serializer().loads(token, max_age=max_age)
        except BadData:
            raise InvalidLinkError from None
        return UUID(user_id), UUID(resource_id)


async def build_file_response(path: Path, media_type: str, filename: str) -> FileResponse:
    """Return an uncacheable download of `path` that supports Range requests."""
    try:
        stat_result = await to_thread.run_sync(path.stat)
    except FileNotFoundError:
        raise InvalidLinkError from None
    return FileResponse(
        path,
        media_type=media_type,
        filename=filename,
        stat_result=stat_result,
        headers={"X-Content-Type-Options": "nosniff"},
    )
