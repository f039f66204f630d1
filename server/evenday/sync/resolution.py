"""The outcome of one write, as pure functions of the incoming and stored versions."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from evenday.sync.collection import Collection, Version

MILLISECOND = timedelta(milliseconds=1)


@dataclass(frozen=True)
class Resolution:
    version: Version
    # The losing version, if the device that wrote the winner had not seen it.
    unseen_loser: Version | None = None


def clamp_timestamps(incoming: Version, stored: Version | None, now: datetime) -> Version:
    """Limit future timestamps to `now`, without turning a later edit into a tie with `stored`."""
    latest = now if stored is None else max(now, stored["updated_at"] + MILLISECOND)
    return incoming | {
        name: min(incoming[name], latest)
        for name in ("created_at", "updated_at", "deleted_at")
        if incoming[name] is not None
    }


def resolve_write(
    collection: Collection, incoming: Version, stored: Version | None, base_revision: int | None
) -> Resolution:
    """Return the version to keep. It is `stored` itself if the write changes nothing."""
    if stored is None:
        return Resolution(incoming)

    incoming = incoming | {"id": stored["id"]}
    incoming_wins = collection.supersedes(incoming, stored)
    winner, loser = (incoming, stored) if incoming_wins else (stored, incoming)

    version = collection.merge_versions(winner, loser)
    if version == winner:
        version = winner
    else:
        # No device has seen a merged version, so a write from any device can conflict with it.
        # Its own `updated_at` tells an open editor that the winner has changed.
        version = version | {"device_id": None, "updated_at": winner["updated_at"] + MILLISECOND}

    is_same_device = stored["device_id"] == incoming["device_id"]
    is_edit_of_stored = incoming_wins and base_revision == stored["revision"]
    return Resolution(version, None if is_same_device or is_edit_of_stored else loser)
