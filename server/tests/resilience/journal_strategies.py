"""Valid journal writes. Ids, dates, times and texts repeat, so that the writes conflict."""

from uuid import UUID

from hypothesis import strategies as st

from evenday.notes.schemas import MAX_BODY_LENGTH, MAX_RECORDING_SECONDS, VOICE_NOTE_BODY
from evenday.sync.schemas import MAX_REVISION
from tests.fixtures.journal import LOCAL_DATE, format_time

RECORD_IDS = [str(UUID(int=number)) for number in (1, 2)]
STORABLE_CHARACTERS = st.characters(codec="utf-8", exclude_characters="\x00")

record_ids = st.sampled_from(RECORD_IDS)
dates = st.sampled_from([LOCAL_DATE, "0001-01-01", "9999-12-31"])
instants = st.integers(0, 5).map(format_time) | st.sampled_from(
    ["1000-01-01T00:00:00Z", "2026-03-10T03:00:00.0005+14:00", "9998-12-31T23:59:59.999999Z"]
)
levels = st.integers(1, 5)


def build_texts(min_length, max_length):
    repeated_texts = [" ", "Work", VOICE_NOTE_BODY, "a" * max_length, "🙂" * max_length]
    return st.sampled_from(repeated_texts) | st.text(
        STORABLE_CHARACTERS, min_size=min_length, max_size=min(max_length, 100)
    )


def build_writes(identity, content, optional_content=None):
    """Return a strategy for the edits and deletions of one collection."""
    metadata = {
        # A small id is likely to repeat, which makes the write a replay.
        "writeId": st.uuids().map(str) | record_ids,
        "baseRevision": st.none() | st.integers(0, 20) | st.just(MAX_REVISION),
        "createdAt": instants,
        "updatedAt": instants,
    }
    edits = st.fixed_dictionaries(metadata | identity | content, optional=optional_content)
    return edits | st.fixed_dictionaries(metadata | identity | {"deletedAt": instants})


ANSWERS = {
    "mood": levels,
    "sleepHours": st.integers(0, 48).map(lambda half_hours: half_hours / 2),
    "sleepQuality": levels,
    "energyBalance": levels,
    "calm": levels,
    "focus": levels,
    "connection": levels,
    "positiveMoment": st.booleans(),
}
REFLECTION = {
    "positiveText": build_texts(0, 500),
    "stressors": st.lists(build_texts(1, 60), max_size=20),
    "note": build_texts(0, MAX_BODY_LENGTH),
    "supportRequested": st.booleans(),
}

WRITES_BY_PATH = {
    "/checkins": st.one_of(
        build_writes(
            {"localDate": dates}, {"kind": st.sampled_from(["quick", "full"])} | ANSWERS, REFLECTION
        ),
        build_writes({"localDate": dates}, {"kind": st.just("imported")}, ANSWERS | REFLECTION),
    ),
    "/notes": build_writes(
        {"id": record_ids},
        {"localDate": dates, "body": build_texts(1, MAX_BODY_LENGTH)},
        {
            "title": build_texts(0, 120),
            "audioKey": record_ids,
            "audioSeconds": st.integers(0, MAX_RECORDING_SECONDS),
        },
    ),
    "/habits": build_writes(
        {"id": record_ids},
        {"name": build_texts(1, 60), "type": st.sampled_from(["build", "reduce", "observe"])},
        {"archivedAt": instants},
    ),
    "/habitlogs": build_writes(
        {"habitId": record_ids, "localDate": dates}, {"done": st.booleans()}
    ),
}

# Pairs of an API path and the writes of one request to it.
batches = st.one_of(
    st.tuples(st.just(path), st.lists(writes, min_size=1, max_size=4))
    for path, writes in WRITES_BY_PATH.items()
)
