"""The text of the invitation e-mail."""

from datetime import timedelta

from ambertill.mail.templates import MailContent
from ambertill.models.mail import Language
from ambertill.models.staff import Role, StaffMember

INVITATION_LIFETIME = timedelta(days=7)

TRANSLATIONS = {
    Language.ENGLISH: {
        "subject": "Join {brand_name} on Ambertill",
        "introduction": "{inviter_name} has invited you to join {brand_name} as {role_name}.",
        "action_label": "Accept the invitation",
        "code_instructions": 'Or open Ambertill, tap "I have an invitation" and paste this code:',
        "footer": "The invitation works for {days} days. If you weren't expecting it, ignore it.",
    },
    Language.SPANISH: {
        "subject": "Únete a {brand_name} en Ambertill",
        "introduction": "{inviter_name} te ha invitado a unirte a {brand_name} como {role_name}.",
        "action_label": "Aceptar la invitación",
        "code_instructions": "O abre Ambertill, toca «Tengo una invitación» y pega este código:",
        "footer": "La invitación es válida durante {days} días. Si no la esperabas, ignórala.",
    },
}
ROLE_NAMES = {
    Language.ENGLISH: {
        Role.MANAGER: "a manager",
        Role.CASHIER: "a cashier",
        Role.KITCHEN: "kitchen staff",
    },
    Language.SPANISH: {
        Role.MANAGER: "gerente",
        Role.CASHIER: "personal de caja",
        Role.KITCHEN: "personal de cocina",
    },
}


def build_invitation_content(
    staff_member: StaffMember, *, brand_name: str, inviter_name: str, token: str
) -> MailContent:
    language = staff_member.invitation_language
    values = {
        "brand_name": brand_name,
        "inviter_name": inviter_name,
        "role_name": ROLE_NAMES[language][staff_member.role],
        "days": INVITATION_LIFETIME.days,
    }
    texts = {name: text.format_map(values) for name, text in TRANSLATIONS[language].items()}
    return MailContent(language, link=f"ambertill://invite?token={token}", code=token, **texts)
