"""One LISTEN connection per worker, fanned out to that worker's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any
from uuid import UUID

import psycopg
from fastapi import FastAPI
from sqlalchemy import make_url

from roundbook.database import CONNECT_TIMEOUT_SECONDS
from roundbook.gyms.events import ALL_TOPICS, CHANNEL, GymEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
DEFAULT_CONNECT_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
}


class Subscription:
    def __init__(self, gym_id: UUID, user_id: UUID) -> None:
        self.gym_id = gym_id
        self.user_id = user_id
        self.events: asyncio.Queue[GymEvent] = asyncio.Queue()

    def request_full_refresh(self) -> None:
        """Cover the events that were published while nothing was listening."""
        self.events.put_nowait(
            GymEvent(gym_id=self.gym_id, topics=ALL_TOPICS, reauthorize_user_id=self.user_id)
        )


class EventHub:
    def __init__(self, database_url: str) -> None:
        # The engine's own arguments. A rendered URL has "+" for a space, which libpq keeps.
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        _, self.connect_options = url.get_dialect()().create_connect_args(url)
        self.subscriptions_by_gym: dict[UUID, set[Subscription]] = defaultdict(set)
        self.is_listening = False

    @contextmanager
    def subscribe(self, gym_id: UUID, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(gym_id, user_id)
        self.subscriptions_by_gym[gym_id].add(subscription)
        if self.is_listening:
            subscription.request_full_refresh()
        try:
            yield subscription
        finally:
            self.subscriptions_by_gym[gym_id].remove(subscription)
            if not self.subscriptions_by_gym[gym_id]:
                del self.subscriptions_by_gym[gym_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.dispatch_notifications()
            # Any error, such as an event from a newer worker, would otherwise end this task.
            except Exception as error:
                logger.error("LISTEN connection failed: %s", type(error).__name__)
            self.is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            autocommit=True, **{**DEFAULT_CONNECT_OPTIONS, **self.connect_options}
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening = True
            for subscriptions in self.subscriptions_by_gym.values():
                for subscription in subscriptions:
                    subscription.request_full_refresh()
            async for notification in connection.notifies():
                event = GymEvent.model_validate_json(notification.payload)
                for subscription in self.subscriptions_by_gym.get(event.gym_id, ()):
                    subscription.events.put_nowait(event)


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.gym_event_hub = EventHub(app.state.settings.database_url)
    listener = asyncio.create_task(hub.listen_forever())
    yield
    listener.cancel()
    await asyncio.wait([listener])
