import asyncio
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from myna.auth.codes import delete_expired_codes
from myna.auth.models import SignInCode
from myna.languages import InterfaceLanguage

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous_client, mailbox):
    async def request_code(email=EMAIL, **fields):
        return await anonymous_client.post("/auth/code", json={"email": email, **fields})

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    async def verify_code(code, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return verify_code


@pytest.fixture
async def code(request_code, mailbox):
    await request_code()
    return mailbox.get_last_code()


async def get_stored_code(resources):
    async with resources.database.open_transaction() as session:
        return await session.get(SignInCode, EMAIL)


async def test_emailed_code_yields_a_working_token(code, verify_code, create_client):
    client = await create_client((await verify_code(code)).json()["token"])

    assert (await client.get("/me")).json()["email"] == EMAIL


async def test_email_is_addressed_to_the_learner(request_code, mailbox):
    response = await request_code()

    assert (response.status_code, mailbox.messages[0]["To"]) == (204, EMAIL)


async def test_each_interface_language_has_its_own_email(request_code, mailbox):
    for language in InterfaceLanguage:
        await request_code(f"{language}@example.com", uiLanguage=language)

    assert len({message["Subject"][6:] for message in mailbox.messages}) == 7


async def test_email_and_code_are_accepted_as_people_type_them(code, verify_code):
    response = await verify_code(f"{code[:3]} {code[3:]}", " Ana@Example.com ")

    assert response.json()["user"]["email"] == EMAIL


async def test_existing_account_is_reused(create_learner, code, verify_code):
    learner = await create_learner(email=EMAIL)

    assert (await verify_code(code)).json()["user"]["id"] == str(learner.user.id)


async def test_code_is_stored_hashed(code, resources):
    assert (await get_stored_code(resources)).code_hash != code


async def test_wrong_code_is_refused(code, verify_code):
    response = await verify_code("wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_of_another_address_is_refused(code, verify_code):
    assert (await verify_code(code, "other@example.com")).status_code == 401


async def test_code_works_once(code, verify_code):
    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 401]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 429)])
async def test_five_wrong_attempts_lock_the_code(
    code, verify_code, wrong_attempt_count, expected_status
):
    await asyncio.gather(*(verify_code("wrong") for _ in range(wrong_attempt_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_new_code_replaces_a_locked_code(code, request_code, verify_code, mailbox):
    for _ in range(5):
        await verify_code("wrong")

    await request_code()

    assert (await verify_code(mailbox.get_last_code())).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(code, verify_code, age_minutes, expected_status):
    with time_machine.travel(timedelta(minutes=age_minutes)):
        assert (await verify_code(code)).status_code == expected_status


async def test_sixth_code_within_an_hour_is_refused(request_code):
    responses = [await request_code() for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_address_with_a_header_line_is_refused(request_code):
    response = await request_code("ana@example.com\r\nBcc: other@example.com")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_smtp_refusal_is_reported(request_code, mailbox):
    mailbox.handle_message = Mock(side_effect=OSError("mailbox is full"))

    assert (await request_code()).json()["code"] == "email_delivery_failed"


@pytest.mark.parametrize(("age_minutes", "is_deleted"), [(9, False), (10, True)])
async def test_scheduled_job_deletes_only_expired_codes(
    code, resources, job_context, age_minutes, is_deleted
):
    with time_machine.travel(timedelta(minutes=age_minutes)):
        await delete_expired_codes(job_context)

    assert (await get_stored_code(resources) is None) == is_deleted
