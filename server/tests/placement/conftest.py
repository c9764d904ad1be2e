import pytest

from benchmarks.placement import load_bank
from myna.languages import TargetLanguage
from tests.placement.client import PlacementClient


@pytest.fixture(scope="session")
def bank():
    return load_bank(TargetLanguage.ES)


@pytest.fixture
async def placement(create_learner, bank, published_courses):
    """A retake, just opened, by a learner of Spanish at B1."""
    client = PlacementClient(await create_learner("es", "B1"), bank)
    await client.open_attempt()
    return client
