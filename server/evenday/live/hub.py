"""Routes PostgreSQL notifications to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo
from pydantic import TypeAdapter

from evenday.core.database import CONNECTION_TIMEOUTS
from evenday.core.settings import get_settings
from evenday.live.events import CHANNEL, ChangeEvent, DisconnectEvent, Topic

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1

event_adapter: TypeAdapter[ChangeEvent | DisconnectEvent] = TypeAdapter(
    ChangeEvent | DisconnectEvent
)


class Subscription:
    """The unsent updates of one socket. Topics coalesce, so a slow client costs no memory."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self.changed_topics: set[Topic] = set()
        self.needs_authentication = False
        self.has_updates = asyncio.Event()

    def add_topics(self, *topics: Topic) -> None:
        self.changed_topics.update(topics)
        self.has_updates.set()

    def require_authentication(self) -> None:
        self.needs_authentication = True
        self.has_updates.set()


class Hub:
    def __init__(self) -> None:
        self.subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        self.subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[user_id].remove(subscription)
            if not self.subscriptions[user_id]:
                del self.subscriptions[user_id]

    def dispatch_event(self, event: ChangeEvent | DisconnectEvent) -> None:
        for subscription in self.subscriptions.get(event.user_id, ()):
            if isinstance(event, ChangeEvent):
                subscription.add_topics(event.topic)
            elif event.session_id in (None, subscription.session_id):
                subscription.require_authentication()

    def resynchronize_clients(self) -> None:
        """Events sent while nothing listened are lost, so assume that all of them occurred."""
        for subscriptions in self.subscriptions.values():
            for subscription in subscriptions:
                subscription.require_authentication()
                subscription.add_topics(*get_args(Topic))

    async def listen_forever(self) -> None:
        """Hold this process's one LISTEN connection, and reopen it whenever it fails."""
        url = get_settings().sqlalchemy_url.set(drivername="postgresql")
        conninfo = make_conninfo(url.render_as_string(hide_password=False), **CONNECTION_TIMEOUTS)
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    conninfo, autocommit=True
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    self.resynchronize_clients()
                    async for notification in connection.notifies():
                        self.dispatch_event(event_adapter.validate_json(notification.payload))
            except Exception:
                logger.exception("The LISTEN connection failed; reconnecting")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)


hub = Hub()
