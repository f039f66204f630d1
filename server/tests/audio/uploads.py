from uuid import uuid4

from tests.audio.containers import build_mp4

AUDIO_KEY = str(uuid4())
RECORDING = build_mp4()


async def upload_recording(device, content=RECORDING, audio_key=AUDIO_KEY):
    files = {"file": ("recording.m4a", content, "audio/mp4")}
    return await device.request("POST", "/audio", data={"id": audio_key}, files=files)
