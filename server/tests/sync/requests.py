async def post_sync(learner, *records, cursor=0):
    response = await learner.client.post("/sync", json={"cursor": cursor, "records": records})
    return response.json()
