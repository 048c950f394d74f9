"""The text of the password reset e-mail."""

from datetime import timedelta

from ambertill.mail.templates import MailContent
from ambertill.models.mail import Language

RESET_LIFETIME = timedelta(hours=1)

TRANSLATIONS = {
    Language.ENGLISH: {
        "subject": "Reset your Ambertill password",
        "introduction": "We received a request to reset the password of your account.",
        "action_label": "Choose a new password",
        "code_instructions": 'Or tap "Forgot your password?" in Ambertill and paste this code:',
        "footer": "The code works for {minutes} minutes. If you didn't ask for it, ignore it.",
    },
    Language.SPANISH: {
        "subject": "Restablece tu contraseña de Ambertill",
        "introduction": "Recibimos una solicitud para restablecer la contraseña de tu cuenta.",
        "action_label": "Elegir una contraseña nueva",
        "code_instructions": "O toca «¿Olvidaste tu contraseña?» en Ambertill y pega este código:",
        "footer": "El código es válido durante {minutes} minutos. Si no lo pediste, ignóralo.",
    },
}


def build_reset_content(language: Language, token: str) -> MailContent:
    minutes = RESET_LIFETIME // timedelta(minutes=1)
    texts = {name: text.format(minutes=minutes) for name, text in TRANSLATIONS[language].items()}
    link = f"ambertill://reset-password?token={token}"
    return MailContent(language, link=link, code=token, **texts)
