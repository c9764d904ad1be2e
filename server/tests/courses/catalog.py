async def list_modules(learner):
    return (await learner.client.get("/modules", params={"targetLang": "es"})).json()


async def get_module(learner, level, order):
    modules = await list_modules(learner)
    return next(
        module for module in modules if (module["level"], module["order"]) == (level, order)
    )
