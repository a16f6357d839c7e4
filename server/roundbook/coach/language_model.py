"""The interface through which the coach reaches a model."""

from dataclasses import dataclass
from typing import Annotated, Literal, Protocol

from fastapi import Depends, Request

from roundbook.errors import ApiError

FailureCode = Literal[
    "model_timeout", "model_busy", "model_failed", "model_refused", "model_output_invalid"
]

STATUS_CODES: dict[FailureCode, int] = {
    "model_timeout": 504,
    "model_busy": 503,
    "model_failed": 502,
    "model_refused": 502,
    "model_output_invalid": 502,
}


class LanguageModelError(ApiError):
    def __init__(self, code: FailureCode, message: str) -> None:
        super().__init__(STATUS_CODES[code], code, message)


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModel(Protocol):
    async def complete_chat(self, messages: list[ChatMessage], *, is_json: bool) -> str:
        """Return the model's whole reply, or raise `LanguageModelError`."""


def get_language_model(request: Request) -> LanguageModel:
    language_model: LanguageModel | None = request.app.state.language_model
    if language_model is None:
        raise ApiError(503, "coach_unavailable", "COACH_BASE_URL is not set on this server.")
    return language_model


LanguageModelDependency = Annotated[LanguageModel, Depends(get_language_model)]
