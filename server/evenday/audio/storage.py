"""Users' files: `AUDIO_DIRECTORY/<user id>/{recordings,exports}/<id>`."""

import os
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from typing import IO
from uuid import UUID

from anyio import to_thread

from evenday.core.body_limit import MEGABYTE
from evenday.core.settings import get_settings

MAX_RECORDING_BYTES = 15 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_RECORDING_BYTES + MULTIPART_OVERHEAD_BYTES
PARTIAL_FILE_SUFFIX = ".partial"


def get_user_directory(user_id: UUID) -> Path:
    return get_settings().audio_directory / str(user_id)


def get_recording_path(user_id: UUID, recording_id: UUID) -> Path:
    return get_user_directory(user_id) / "recordings" / str(recording_id)


def get_export_path(user_id: UUID, job_id: UUID) -> Path:
    return get_user_directory(user_id) / "exports" / f"{job_id}.json"


def sync_directory(directory: Path) -> None:
    """Flush the entries of `directory`, so that a rename in it survives a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def write_atomically(path: Path) -> Iterator[IO[bytes]]:
    """Yield a temporary file that replaces `path` once it is complete and on disk."""
    path.parent.mkdir(parents=True, exist_ok=True)
    descriptor, name = tempfile.mkstemp(PARTIAL_FILE_SUFFIX, f"{path.name}.", path.parent)
    partial_path = Path(name)
    try:
        with os.fdopen(descriptor, "wb") as file:
            yield file
            file.flush()
            os.fsync(descriptor)
        partial_path.replace(path)
        sync_directory(path.parent)
    finally:
        partial_path.unlink(missing_ok=True)


async def delete_user_files(user_id: UUID) -> None:
    """Delete the user's recordings and exports. Call it after the user's deletion is committed."""
    with suppress(FileNotFoundError):
        await to_thread.run_sync(shutil.rmtree, get_user_directory(user_id))


def delete_export_files(user_id: UUID, job_id: UUID) -> None:
    """Delete the job's export, and any partial file that a killed worker left."""
    export_path = get_export_path(user_id, job_id)
    for path in export_path.parent.glob(f"{export_path.name}*"):
        path.unlink(missing_ok=True)


def delete_old_files(pattern: str, max_age: timedelta) -> None:
    """Delete the files that match the glob `pattern` and were last written over `max_age` ago."""
    oldest_timestamp = time.time() - max_age.total_seconds()
    for path in get_settings().audio_directory.glob(pattern):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < oldest_timestamp:
                path.unlink()
