import asyncio
from datetime import timedelta

import time_machine
from typer.testing import CliRunner

from myna.cli import cli
from tests.billing.receipts import build_receipt


async def post_receipt(learner, receipt):
    return await learner.client.post("/purchases", json={"receipt": receipt})


async def get_entitlement(learner):
    return (await learner.client.get("/entitlement")).json()


async def test_new_account_is_free_with_an_unused_trial(learner):
    entitlement = await get_entitlement(learner)

    assert (entitlement["tier"], entitlement["trialUsed"]) == ("free", False)


async def test_trial_purchase_starts_the_trial(learner):
    await post_receipt(learner, build_receipt(is_trial=True))

    expected = {"tier": "trial", "plan": "yearly", "trialUsed": True}
    assert (await get_entitlement(learner)).items() >= expected.items()


async def test_paid_purchase_after_the_trial_grants_premium(learner):
    await post_receipt(learner, build_receipt(is_trial=True, duration_days=7))

    assert (await post_receipt(learner, build_receipt())).json()["tier"] == "premium"


async def test_account_gets_one_trial(learner):
    receipts = [build_receipt(is_trial=True), build_receipt(is_trial=True)]

    responses = await asyncio.gather(*(post_receipt(learner, receipt) for receipt in receipts))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_replayed_receipt_extends_nothing(learner):
    receipt = build_receipt(is_trial=True)
    first_response = await post_receipt(learner, receipt)

    with time_machine.travel(timedelta(days=3)):
        assert (await post_receipt(learner, receipt)).json() == first_response.json()


async def test_older_receipt_does_not_shorten_the_entitlement(learner):
    expected = (await post_receipt(learner, build_receipt(duration_days=365))).json()

    assert (await post_receipt(learner, build_receipt(duration_days=1))).json() == expected


async def test_receipt_works_for_one_account(learner, create_learner):
    receipt = build_receipt()
    await post_receipt(learner, receipt)

    response = await post_receipt(await create_learner(), receipt)

    assert response.json()["code"] == "receipt_already_used"


async def test_unknown_receipt_is_refused(learner):
    assert (await post_receipt(learner, "unknown")).json()["code"] == "invalid_receipt"


async def test_expired_trial_is_free_and_stays_used(learner):
    await post_receipt(learner, build_receipt(is_trial=True, duration_days=7))

    with time_machine.travel(timedelta(days=7)):
        entitlement = await get_entitlement(learner)

    assert (entitlement["tier"], entitlement["trialUsed"]) == ("free", True)


async def test_operator_grants_premium(learner, production_environment):
    await asyncio.to_thread(CliRunner().invoke, cli, ["grant-premium", learner.user.email])

    assert (await get_entitlement(learner))["tier"] == "premium"
