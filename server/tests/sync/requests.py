async def post_sync(learner, *records, cursor=0, **fields):
    body = {"cursor": cursor, "records": records, **fields}
    return (await learner.client.post("/sync", json=body)).json()
