from datetime import timedelta

import time_machine


async def test_token_expires_after_ninety_days(learner):
    with time_machine.travel(timedelta(days=90, seconds=1)):
        assert (await learner.client.get("/me")).json()["code"] == "unauthorized"


async def test_renewed_token_outlives_the_original(learner, create_client):
    with time_machine.travel(timedelta(days=80)):
        token = (await learner.client.post("/auth/renew")).json()["token"]

    with time_machine.travel(timedelta(days=160)):
        response = await (await create_client(token)).get("/me")

    assert response.status_code == 200


async def test_media_token_is_not_a_session_token(learner, resources, create_client):
    token = resources.token_signer.create_token("media", str(learner.user.id), timedelta(hours=1))

    assert (await (await create_client(token)).get("/me")).status_code == 401
