"""Builds the prompts and validates what the model returns."""

import json
from pathlib import Path

from pydantic import ValidationError

from roundbook.coach.language_model import ChatMessage, LanguageModel, LanguageModelError
from roundbook.coach.schemas import CoachReply, CoachRequest, DraftRequest, SpokenSession

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
COACH_PROMPT = (PROMPT_DIRECTORY / "coach.md").read_text("utf-8")
DRAFT_PROMPT = (PROMPT_DIRECTORY / "draft.md").read_text("utf-8") + json.dumps(
    SpokenSession.model_json_schema()
)


async def generate_reply(language_model: LanguageModel, request: CoachRequest) -> CoachReply:
    # The athlete's text travels as JSON values in user messages, never in the system prompt.
    messages = [
        ChatMessage("system", COACH_PROMPT),
        *(
            ChatMessage("user" if turn.role == "user" else "assistant", turn.text)
            for turn in request.history
        ),
        ChatMessage("user", request.model_dump_json(include={"message", "context"})),
    ]
    text = await language_model.complete_chat(messages, is_json=False)
    try:
        return CoachReply(text=text.strip())
    except ValidationError:
        raise LanguageModelError(
            "model_output_invalid", "The reply is empty, too long or unstorable."
        ) from None


async def extract_session(language_model: LanguageModel, request: DraftRequest) -> SpokenSession:
    data = request.model_dump(mode="json", by_alias=True) | {"weekday": f"{request.spoken_on:%A}"}
    messages = [
        ChatMessage("system", DRAFT_PROMPT),
        ChatMessage("user", json.dumps(data, ensure_ascii=False)),
    ]
    text = await language_model.complete_chat(messages, is_json=True)
    try:
        session = SpokenSession.model_validate_json(text)
    except ValidationError:
        raise LanguageModelError(
            "model_output_invalid", "The draft does not match the schema."
        ) from None
    if session.date and session.date > request.spoken_on:
        raise LanguageModelError("model_output_invalid", "The draft's date is after spokenOn.")
    return session
