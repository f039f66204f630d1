from tests.support import wait_until


async def start_export(device):
    response = await device.request("POST", "/export")
    assert response.status_code == 202
    return response.json()["id"]


async def wait_for_export(device, job_id):
    async def get_finished_job():
        job = await device.get_json(f"/export/{job_id}")
        return job if job["status"] != "pending" else None

    return await wait_until(get_finished_job)


async def run_export(device):
    """Start an export and return its job once a worker has finished it."""
    return await wait_for_export(device, await start_export(device))
