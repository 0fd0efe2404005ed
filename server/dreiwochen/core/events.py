"""Passes the events that PostgreSQL publishes to this process's subscribers."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import psycopg
import structlog

RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_EVENT_COUNT = 500

Event = dict[str, Any]
RESYNC_EVENT: Event = {"event": "resync"}

logger = structlog.get_logger()


class EventBus:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user_id: defaultdict[UUID, set[asyncio.Queue[Event]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)
        self._queues_by_user_id[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_user_id[user_id].discard(queue)
            if not self._queues_by_user_id[user_id]:
                del self._queues_by_user_id[user_id]

    async def listen(self) -> None:
        """Run until cancelled, reconnecting whenever the database goes away."""
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, options="-c role=app_none", keepalives_idle=30
        ) as connection:
            await connection.execute("LISTEN events")
            # Events that were published while nobody listened are lost.
            for user_id in self._queues_by_user_id:
                self._deliver_event(user_id, RESYNC_EVENT)
            async for notification in connection.notifies():
                event = json.loads(notification.payload)
                self._deliver_event(UUID(event.pop("recipientId")), event)

    def _deliver_event(self, user_id: UUID, event: Event) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            if queue.full():
                # The subscriber is too slow; one resync replaces its backlog.
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(RESYNC_EVENT)
            queue.put_nowait(event)
