"""TestClient sends a body in one piece, so these tests stream theirs to an application of their own."""

import asyncio
from contextlib import asynccontextmanager

import httpx2

from dreiwochen.main import create_app
from dreiwochen.routers import uploads
from tests.support.files import create_image
from tests.support.responses import get_error

TEST_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def open_client(context):
    transport = httpx2.ASGITransport(create_app(context))
    async with (
        asyncio.timeout(TEST_TIMEOUT_SECONDS),
        httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client,
    ):
        yield client


async def send_stalled_upload(client, user, case_id, has_started):
    async def iterate_body():
        has_started.set()
        yield b"--boundary\r\n"
        await asyncio.Future()

    headers = {
        "Authorization": f"Bearer {user.token}",
        "Content-Type": "multipart/form-data; boundary=boundary",
    }
    return await client.post(f"/cases/{case_id}/pages", content=iterate_body(), headers=headers)


def test_stalled_upload_gets_408(context, scenario, employee, monkeypatch):
    monkeypatch.setattr(uploads, "IDLE_TIMEOUT_SECONDS", 0.01)
    case_id = scenario.create_draft_case(employee)

    async def send_upload():
        async with open_client(context) as client:
            return await send_stalled_upload(client, employee, case_id, asyncio.Event())

    assert get_error(asyncio.run(send_upload())) == (408, "upload_interrupted")


def test_stalled_uploads_of_one_user_do_not_block_another(context, scenario, employee):
    other_employee = scenario.create_employee()
    case_id, other_case_id = map(scenario.create_draft_case, (employee, other_employee))

    async def send_uploads():
        async with open_client(context) as client:
            has_started = asyncio.Event()
            stalled_tasks = [
                asyncio.create_task(send_stalled_upload(client, employee, case_id, has_started))
                for _ in range(2 * uploads.MAX_CONCURRENT_UPLOADS)
            ]
            await has_started.wait()
            response = await client.post(
                f"/cases/{other_case_id}/pages",
                files={"file": create_image()},
                headers={"Authorization": f"Bearer {other_employee.token}"},
            )
            for task in stalled_tasks:
                task.cancel()
            return response

    assert asyncio.run(send_uploads()).status_code == 201
