"""Checks and prepares the developer's PostgreSQL and Redis."""

from typing import cast

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


class InfrastructureError(Exception):
    """The message is one line that names the variable and the fix."""


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        # libpq reports no SQLSTATE for a failed connection; a server's refusal is a FATAL message.
        if "FATAL" in cause or "password" in cause:
            problem, fix = "refused the login", "Run `createuser --createdb $USER` as its superuser"
        else:
            problem, fix = "is unreachable", "Start it"
        raise InfrastructureError(
            f"PostgreSQL {problem}. {fix}, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@HOST/myna_dev. ({cause})"
        ) from error


def _get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def has_database(database_url: str) -> bool:
    query = "SELECT 1 FROM pg_database WHERE datname = %s"
    with connect_to_server(database_url) as connection:
        return bool(connection.execute(query, [_get_database_name(database_url)]).fetchone())


def create_database_if_missing(database_url: str) -> None:
    if has_database(database_url):
        return
    name = _get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise InfrastructureError(
                f"The role in DATABASE_URL cannot create database {name}. "
                f"Run `ALTER ROLE {connection.info.user} CREATEDB` as a PostgreSQL superuser."
            ) from error


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(_get_database_name(database_url))))


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url, socket_connect_timeout=5) as client:
            client.ping()
    except redis.RedisError as error:
        raise InfrastructureError(
            "Redis is unreachable or refused the login. Start `redis-server`, or set REDIS_URL to "
            f"redis://:PASSWORD@HOST. ({error})"
        ) from error


def count_redis_keys(redis_url: str) -> int:
    with redis.Redis.from_url(redis_url) as client:
        return cast(int, client.dbsize())


def flush_redis(redis_url: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        client.flushdb()
