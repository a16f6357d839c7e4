"""Rejects an oversized request body before it is buffered."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roundbook.errors import ApiError

MAX_BODY_BYTES = 5_000_000


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > MAX_BODY_BYTES:
                raise ApiError(
                    413, "body_too_large", f"The request body exceeds {MAX_BODY_BYTES} bytes."
                )
            return message

        await self.app(scope, receive_within_limit, send)
