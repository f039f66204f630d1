"""Keeps, as notes, the words and recordings that last-write-wins would discard."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import insert

from evenday.notes.models import Note
from evenday.notes.schemas import MAX_BODY_LENGTH, VOICE_NOTE_BODY
from evenday.sync.collection import Collection, Version, WriteContext
from evenday.sync.revisions import reserve_revisions

COPY_TITLE = "Copy from another device"
PARAGRAPH_SEPARATOR = "\n\n"


def contains_text(container: str, text: str) -> bool:
    """Return whether `text` occurs in `container` as whole words: "happy" is not in "unhappy"."""
    before, match, after = container.partition(text)
    return bool(match) and not before[-1:].isalnum() and not after[:1].isalnum()


def pack_bodies(texts: list[str]) -> list[str]:
    """Join `texts` into note bodies, starting a new one wherever a body would be too long."""
    bodies: list[str] = []
    for text in texts:
        if bodies and len(bodies[-1] + PARAGRAPH_SEPARATOR + text) <= MAX_BODY_LENGTH:
            bodies[-1] += PARAGRAPH_SEPARATOR + text
        else:
            bodies.append(text)
    return bodies


def build_conflict_copies(
    collection: Collection, winner: Version, loser: Version, now: datetime
) -> list[Version]:
    """Return notes with what `loser` has and `winner` lacks; none if nothing would be lost."""
    kept_texts = [text for text in collection.list_texts(winner) if text]
    loser_texts = [text.strip() for text in collection.list_texts(loser) if text and text.strip()]
    lost_texts = [
        text for text in loser_texts if not any(contains_text(kept, text) for kept in kept_texts)
    ]
    bodies = pack_bodies(lost_texts)
    is_recording_lost = loser.get("audio_key") not in (None, winner.get("audio_key"))
    if is_recording_lost and not bodies:
        bodies = [VOICE_NOTE_BODY]

    copies = [
        {
            "id": uuid4(),
            "user_id": loser["user_id"],
            "local_date": loser["local_date"],
            "title": COPY_TITLE,
            "body": body,
            "created_at": now,
            "updated_at": now,
        }
        for body in bodies
    ]
    if is_recording_lost:
        copies[0] |= {"audio_key": loser["audio_key"], "audio_seconds": loser["audio_seconds"]}
    return copies


async def save_conflict_copies(context: WriteContext, copies: list[Version]) -> None:
    reservation = await reserve_revisions(context.database, context.user_id, "notes", len(copies))
    rows = [
        copy | {"revision": revision}
        for copy, revision in zip(copies, reservation.revisions, strict=True)
    ]
    await context.database.execute(insert(Note), rows)
