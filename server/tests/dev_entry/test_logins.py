import pytest

from dev.logins import create_missing_logins


@pytest.mark.parametrize(
    ("email", "expected_tier"), [("free@example.com", "free"), ("premium@example.com", "premium")]
)
async def test_login_signs_in_with_the_fixed_code(
    resources, anonymous_client, create_client, email, expected_tier
):
    await create_missing_logins(resources)
    await anonymous_client.post("/auth/code", json={"email": email})

    response = await anonymous_client.post("/auth/verify", json={"email": email, "code": "123456"})

    client = await create_client(response.json()["token"])
    assert (await client.get("/entitlement")).json()["tier"] == expected_tier


async def test_login_has_no_hourly_limit(anonymous_client):
    for _ in range(6):
        response = await anonymous_client.post("/auth/code", json={"email": "free@example.com"})

    assert response.status_code == 204
