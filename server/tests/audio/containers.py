"""Minimal media containers."""


def build_box(box_type, content):
    return (len(content) + 8).to_bytes(4) + box_type + content


def build_mp4(samples=b"samples", handler_type=b"soun"):
    """Return an MP4 laid out as phones write it, with the metadata after the samples."""
    track = build_box(b"trak", build_box(b"mdia", build_box(b"hdlr", bytes(8) + handler_type)))
    media_data = (1).to_bytes(4) + b"mdat" + (len(samples) + 16).to_bytes(8) + samples
    return build_box(b"ftyp", b"M4A " + bytes(4)) + media_data + build_box(b"moov", track)


def build_webm():
    return b"\x1a\x45\xdf\xa3\x42\x82\x84webm\x86\x86A_OPUS"
