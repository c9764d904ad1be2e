import pytest
from sqlalchemy import make_url

from dev.infrastructure import InfrastructureError, check_redis, create_database_if_missing
from dev.ports import find_free_port


def test_unreachable_postgresql_names_the_variable():
    with pytest.raises(InfrastructureError, match=r"^PostgreSQL is unreachable.*DATABASE_URL.*$"):
        create_database_if_missing(f"postgresql://127.0.0.1:{find_free_port()}/myna")


def test_refused_login_names_the_variable(settings):
    url = make_url(settings.database_url).update_query_dict({"user": "myna_unknown_role"})

    with pytest.raises(InfrastructureError, match=r"^PostgreSQL refused.*DATABASE_URL.*$"):
        create_database_if_missing(url.render_as_string())


def test_unreachable_redis_names_the_variable():
    with pytest.raises(InfrastructureError, match="REDIS_URL"):
        check_redis(f"redis://127.0.0.1:{find_free_port()}")
