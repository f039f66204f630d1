from sqlalchemy import func, update

from evenday.audio.models import Recording
from evenday.notes.models import Note
from evenday.notes.schemas import VOICE_NOTE_BODY
from evenday.sync.collection import Collection, Transition, Version, WriteContext


class NoteCollection(Collection):
    topic = "notes"
    model = Note

    def list_texts(self, version: Version) -> list[str | None]:
        has_typed_body = version["audio_key"] is None or version["body"] != VOICE_NOTE_BODY
        return [version["title"], version["body"] if has_typed_body else None]

    async def finish_writes(self, context: WriteContext, transitions: list[Transition]) -> None:
        """Start the retention period of each recording that a note has dropped."""
        dropped_keys = [
            transition.before["audio_key"]
            for transition in transitions
            if transition.before is not None
            and transition.before["audio_key"] not in (None, transition.after["audio_key"])
        ]
        if dropped_keys:
            await context.database.execute(
                update(Recording)
                .where(Recording.user_id == context.user_id, Recording.id.in_(dropped_keys))
                .values(unreferenced_since=func.now())
            )


NOTES = NoteCollection()
