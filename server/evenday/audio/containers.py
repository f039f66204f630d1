"""Recognises a recording by its container. Codecs differ by device and are not checked."""

import os
import struct
from typing import IO

from evenday.audio.storage import MAX_RECORDING_BYTES

FILE_EXTENSIONS = {"audio/mp4": "m4a", "audio/webm": "webm"}

EBML_SIGNATURE = b"\x1a\x45\xdf\xa3"
WEBM_HEADER_BYTES = 4096
MAX_MP4_BOX_COUNT = 1000
MP4_BOX_HEADER = struct.Struct(">I4s")


def read_mp4_metadata(file: IO[bytes]) -> bytes:
    """Return the content of the top-level `moov` box; empty if the file has none."""
    for _ in range(MAX_MP4_BOX_COUNT):
        header = file.read(MP4_BOX_HEADER.size)
        if len(header) < MP4_BOX_HEADER.size:
            break
        box_size, box_type = MP4_BOX_HEADER.unpack(header)
        content_size = box_size - MP4_BOX_HEADER.size
        if box_size == 1:  # A 64-bit size follows the header.
            content_size = int.from_bytes(file.read(8)) - MP4_BOX_HEADER.size - 8
        if not 0 <= content_size <= MAX_RECORDING_BYTES:
            break
        if box_type == b"moov":
            return file.read(content_size)
        file.seek(content_size, os.SEEK_CUR)
    return b""


def detect_media_type(file: IO[bytes]) -> str | None:
    """Return a key of `FILE_EXTENSIONS`, or `None` unless `file` has an audio track."""
    header = file.read(WEBM_HEADER_BYTES)
    file.seek(0)
    if header[4:8] == b"ftyp":
        return "audio/mp4" if b"soun" in read_mp4_metadata(file) else None
    if header.startswith(EBML_SIGNATURE) and (b"A_OPUS" in header or b"A_VORBIS" in header):
        return "audio/webm"
    return None
