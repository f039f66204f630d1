INSIGHT = {
    "area": "mood",
    "predictor": "sleepHours",
    "pairCount": 14,
    "meanDifference": -0.5,
    "evidenceLevel": "early",
}


async def replace_insights(device, *insights):
    return await device.request("PUT", "/insights", json={"insights": insights})
