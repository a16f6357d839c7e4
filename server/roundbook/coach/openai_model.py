"""The adapter for any server that implements OpenAI's chat completions API."""

import asyncio
import logging
from dataclasses import asdict
from typing import Self, cast

import openai
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from roundbook.coach.language_model import ChatMessage, LanguageModelError

logger = logging.getLogger(__name__)
# At the DEBUG level, the client library logs each request's messages.
logging.getLogger("openai").setLevel(logging.INFO)

# The app gives up after 15 seconds.
TIMEOUT_SECONDS = 13.0
MAX_OUTPUT_TOKENS = 2_000


class CoachSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="COACH_", env_ignore_empty=True, hide_input_in_errors=True
    )

    base_url: str | None = None
    model: str = ""
    # The client requires a key even where a self-hosted server ignores it.
    api_key: SecretStr = SecretStr("unused")

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        if bool(self.base_url) != bool(self.model):
            raise ValueError("COACH_BASE_URL and COACH_MODEL must be set together")
        return self


# The client library does not validate responses, and compatible servers vary.
class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class OpenAiCompatibleModel:
    def __init__(self, settings: CoachSettings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.model = settings.model
        self.timeout_seconds = timeout_seconds
        self.client = openai.AsyncOpenAI(
            base_url=settings.base_url, api_key=settings.api_key.get_secret_value(), max_retries=0
        )

    async def complete_chat(self, messages: list[ChatMessage], *, is_json: bool) -> str:
        try:
            # The client's own timeout restarts with each byte received.
            async with asyncio.timeout(self.timeout_seconds):
                response = await self.client.chat.completions.with_raw_response.create(
                    model=self.model,
                    messages=cast(list[ChatCompletionMessageParam], list(map(asdict, messages))),
                    max_completion_tokens=MAX_OUTPUT_TOKENS,
                    response_format={"type": "json_object"} if is_json else openai.omit,
                )
            choice = Completion.model_validate_json(response.content).choices[0]
        except TimeoutError:
            raise LanguageModelError("model_timeout", "The model timed out.") from None
        except openai.RateLimitError:
            raise LanguageModelError("model_busy", "The model responded 429.") from None
        except (openai.APIError, ValidationError) as error:
            # The exception's text can quote the prompt.
            logger.error("Model request failed: %s", type(error).__name__)
            raise LanguageModelError("model_failed", "The model request failed.") from None

        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise LanguageModelError("model_refused", "The model refused the request.")
        if choice.finish_reason == "length":
            raise LanguageModelError("model_output_invalid", "The model's output was truncated.")
        return choice.message.content or ""


def create_language_model(settings: CoachSettings) -> OpenAiCompatibleModel | None:
    """There is no default vendor: without a base URL the coach is unavailable."""
    return OpenAiCompatibleModel(settings) if settings.base_url else None
