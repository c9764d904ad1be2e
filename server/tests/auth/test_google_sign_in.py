"""google-auth verifies tokens signed with a local key that stands in for Google's."""

import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from myna.auth.google import GoogleCertificateVerifier

CLIENT_ID = "myna-client"
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def fetch_certificates(url, method):
    pem = GOOGLE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return SimpleNamespace(status=200, data=json.dumps({"key-1": pem.decode()}).encode())


@pytest.fixture
def sign_in(override_adapters, anonymous_client):
    async def sign_in(key=GOOGLE_KEY, client_ids=(CLIENT_ID,), **claim_overrides):
        verifier = GoogleCertificateVerifier(list(client_ids), fetch_certificates)
        override_adapters(google_verifier=verifier)
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "email": "Ana@Example.com",
            "email_verified": True,
            "given_name": "Ana",
        }
        signing_key = jwt.Key.load(key, "RS256")
        id_token = jwt.encode(claims | claim_overrides, signing_key, headers={"kid": "key-1"})
        return await anonymous_client.post("/auth/google", json={"idToken": id_token})

    return sign_in


async def test_new_account_takes_the_given_name(sign_in):
    assert (await sign_in()).json()["user"]["displayName"] == "Ana"


async def test_token_opens_the_account_with_the_same_email(sign_in, create_learner):
    learner = await create_learner(email="ana@example.com")

    assert (await sign_in()).json()["user"]["id"] == str(learner.user.id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-client"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"email_verified": False},
        {"client_ids": ()},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
async def test_invalid_token_is_refused(sign_in, overrides):
    response = await sign_in(**overrides)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_google_token")
