"""Input past a limit is refused before it is read or parsed, and responses are bounded too."""

import tracemalloc
from contextlib import contextmanager

import pytest

from evenday.audio.storage import MAX_UPLOAD_BYTES
from evenday.core.body_limit import MAX_BODY_BYTES, MEGABYTE
from evenday.notes.schemas import MAX_BODY_LENGTH
from evenday.sync.pages import MAX_PAGE_TEXT_BYTES
from evenday.sync.schemas import MAX_BATCH_SIZE
from tests.auth.support import get_error
from tests.fixtures.journal import build_note

JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_HEAD = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
LONGEST_BODY = "🙂" * MAX_BODY_LENGTH


class EndlessBody:
    def __init__(self, head):
        self.head = head
        self.sent_bytes = 0

    async def __aiter__(self):
        yield self.head
        while True:
            self.sent_bytes += MEGABYTE
            yield b"x" * MEGABYTE


@contextmanager
def assert_peak_memory_below(max_bytes):
    tracemalloc.start()
    try:
        yield
        assert tracemalloc.get_traced_memory()[1] < max_bytes
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("method", "path", "headers", "head", "max_bytes"),
    [
        ("PUT", "/notes", JSON_HEADERS, b'"', MAX_BODY_BYTES),
        ("POST", "/audio", MULTIPART_HEADERS, FILE_PART_HEAD, MAX_UPLOAD_BYTES),
    ],
    ids=["json", "upload"],
)
async def test_endless_body_is_read_only_up_to_the_limit(
    client, account, method, path, headers, head, max_bytes
):
    body = EndlessBody(head)

    response = await client.request(method, path, content=body, headers=account.headers | headers)

    assert get_error(response) == (413, "too_large")
    assert body.sent_bytes <= max_bytes + MEGABYTE


async def test_body_with_an_excessive_declared_length_is_not_read(client):
    body = EndlessBody(b'"')
    headers = JSON_HEADERS | {"Content-Length": str(MAX_BODY_BYTES + 1)}

    response = await client.put("/notes", content=body, headers=headers)

    assert (response.status_code, body.sent_bytes) == (413, 0)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
async def test_millions_of_json_values_are_not_parsed(client, encoding):
    body = ('{"records": [' + "{}," * 1_500_000 + "{}]}").encode(encoding)
    await client.put("/notes", json={})

    with assert_peak_memory_below(3 * MAX_BODY_BYTES):
        response = await client.put("/notes", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")
    assert "100,000" in response.json()["message"]


async def test_punctuation_in_text_does_not_count_as_json_tokens(device_a):
    body = '",{[\\' * (MAX_BODY_LENGTH // 5)

    notes = await device_a.push_all(
        "/notes", [build_note(body=body) for _ in range(MAX_BATCH_SIZE)]
    )

    assert {note["body"] for note in notes} == {body}


async def test_pages_of_long_notes_are_limited_by_size_and_skip_nothing(device_a):
    notes = await device_a.push_all("/notes", [build_note(body=LONGEST_BODY) for _ in range(60)])
    notes_per_page = MAX_PAGE_TEXT_BYTES // len(LONGEST_BODY.encode())

    pages = [await device_a.get_json("/notes")]
    while pages[-1]["hasMore"]:
        last_revision = pages[-1]["records"][-1]["revision"]
        pages.append(await device_a.get_json("/notes", afterRevision=last_revision))

    assert len(pages[0]["records"]) == notes_per_page
    assert [note for page in pages for note in page["records"]] == notes
