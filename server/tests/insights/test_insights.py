import asyncio

import pytest

from tests.insights.requests import INSIGHT, replace_insights
from tests.support import list_invalid_fields


async def list_areas(device):
    return [insight["area"] for insight in (await device.get_json("/insights"))["insights"]]


async def test_insight_is_stored_with_its_time(device_a):
    await replace_insights(device_a, INSIGHT)

    [stored] = (await device_a.get_json("/insights"))["insights"]
    assert stored == INSIGHT | {"computedAt": stored["computedAt"]}


async def test_put_replaces_all_rows_in_order(device_a):
    await replace_insights(device_a, INSIGHT)

    await replace_insights(device_a, INSIGHT | {"area": "focus"}, INSIGHT | {"area": "calm"})

    assert await list_areas(device_a) == ["focus", "calm"]


async def test_concurrent_replacements_leave_one_result(device_a, device_b):
    responses = await asyncio.gather(
        *(replace_insights(device, INSIGHT) for device in [device_a, device_b] * 3)
    )

    assert {response.status_code for response in responses} == {200}
    assert await list_areas(device_a) == ["mood"]


async def test_other_user_cannot_read_or_replace(device_a, other_user):
    await replace_insights(device_a, INSIGHT)

    assert await list_areas(other_user) == []
    await replace_insights(other_user)
    assert await list_areas(device_a) == ["mood"]


@pytest.mark.parametrize(
    ("field", "value"), [("area", "luck"), ("predictor", "\0"), ("pairCount", 2**40)]
)
async def test_invalid_value_names_its_field(device_a, field, value):
    response = await replace_insights(device_a, INSIGHT | {field: value})

    assert list_invalid_fields(response) == [f"insights.0.{field}"]
