from evenday.notes.models import Note
from evenday.notes.schemas import VOICE_NOTE_BODY
from evenday.sync.collection import Collection, Version


class NoteCollection(Collection):
    topic = "notes"
    model = Note

    def list_texts(self, version: Version) -> list[str | None]:
        has_typed_body = version["audio_key"] is None or version["body"] != VOICE_NOTE_BODY
        return [version["title"], version["body"] if has_typed_body else None]


NOTES = NoteCollection()
