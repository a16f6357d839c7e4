import asyncio
from uuid import uuid4

from sqlalchemy import make_url

from roundbook.gyms.events import ALL_TOPICS
from roundbook.gyms.hub import EventHub

TIMEOUT_SECONDS = 60


async def receive_first_event(hub):
    with hub.subscribe(uuid4(), uuid4()) as subscription:
        listener = asyncio.create_task(hub.listen_forever())
        try:
            return await asyncio.wait_for(subscription.events.get(), TIMEOUT_SECONDS)
        finally:
            listener.cancel()


def test_listener_connects_with_a_space_in_a_url_option(database_url):
    url = make_url(database_url).update_query_dict({"options": "-c search_path=public"})
    hub = EventHub(url.render_as_string(hide_password=False).replace("+search", "%20search"))
    assert asyncio.run(receive_first_event(hub)).topics == ALL_TOPICS
