class ConsoleMailer:
    """Prints each sign-in code, and keeps the latest one for each address."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
