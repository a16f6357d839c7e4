import json

from roundbook.coach.language_model import ChatMessage

FIXED_REPLY = """\
**Your week is on track.** Load is close to your four-week average, so keep the plan.

- Keep one hard sparring day, and drill on the others
- Start two rounds from your worst position
- Take the day after sparring easy

This is the development server's fixed reply."""

FIXED_DRAFT = {
    "discipline": "bjj",
    "attire": "no_gi",
    "sessionType": "class",
    "durationMin": 90,
    "intensity": 7,
    "roundCount": 5,
    "roundSec": 300,
    "techniques": ["knee slice", "arm drag"],
    "sparringNotes": [{"partnerName": "marcus", "landed": ["RNC"], "conceded": ["triangle"]}],
    "notes": "Felt sharp.",
}


class FakeLanguageModel:
    async def complete_chat(self, messages: list[ChatMessage], *, is_json: bool) -> str:
        return json.dumps(FIXED_DRAFT) if is_json else FIXED_REPLY
