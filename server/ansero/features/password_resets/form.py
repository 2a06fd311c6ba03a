from ansero.features.auth.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH, is_guessable
from ansero.features.password_resets.schemas import PasswordForm


def get_form_errors(form: PasswordForm) -> dict[str, str]:
    """Return the page's messages by field name."""
    if len(form.password) < MIN_PASSWORD_LENGTH:
        return {"password": f"Use at least {MIN_PASSWORD_LENGTH} characters."}
    if len(form.password.encode()) > MAX_PASSWORD_BYTES:
        return {"password": "This password is too long. Choose a shorter one."}
    if is_guessable(form.password):
        return {"password": "This password is too easy to guess."}
    if form.confirmation != form.password:
        return {"confirmation": "The two passwords don’t match."}
    return {}
