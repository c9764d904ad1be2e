import pytest

from myna.languages import InterfaceLanguage


@pytest.mark.parametrize("name", ["help", "privacy", "terms"])
async def test_page_exists_in_every_interface_language(anonymous_client, name):
    for language in InterfaceLanguage:
        assert "<h1>" in (await anonymous_client.get(f"/pages/{language}/{name}")).text


async def test_unknown_page_is_refused(anonymous_client):
    assert (await anonymous_client.get("/pages/en/unknown")).status_code == 422
