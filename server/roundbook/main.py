"""Production entry point: `uvicorn roundbook.main:app`."""

from roundbook.app import create_app
from roundbook.auth.mailer import SmtpMailer
from roundbook.coach.openai_model import CoachSettings, create_language_model
from roundbook.settings import Settings, SmtpSettings

app = create_app(Settings(), SmtpMailer(SmtpSettings()), create_language_model(CoachSettings()))
