import asyncio
from datetime import timedelta
from typing import Annotated

import typer

from myna.billing import service
from myna.billing.schemas import EntitlementRead
from myna.clock import get_current_time
from myna.resources import open_resources
from myna.settings import Settings
from myna.users.service import find_user

commands = typer.Typer()


@commands.command()
def grant_premium(email: str, days: Annotated[int, typer.Option(min=1, max=36500)] = 365) -> None:
    """Give an existing account premium access for a number of days from now."""
    entitlement = asyncio.run(_grant_premium(email.strip().lower(), timedelta(days=days)))
    typer.echo(f"{email} has tier={entitlement.tier} until {entitlement.expires_at:%Y-%m-%d}")


async def _grant_premium(email: str, duration: timedelta) -> EntitlementRead:
    async with (
        open_resources(Settings()) as resources,
        resources.database.open_transaction() as session,
    ):
        user = await find_user(session, email)
        if user is None:
            raise typer.BadParameter(f"no account has email={email}")
        await service.grant_premium(session, user, get_current_time() + duration)
        return await service.get_entitlement(session, user)
