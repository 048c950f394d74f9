"""Delivery of one message over SMTP. These functions block: run them in a thread."""

import smtplib
import ssl
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr

from ambertill.config import Settings
from ambertill.models.mail import OutboxMessage
from ambertill.schemas import parse_email

SMTP_TIMEOUT_SECONDS = 20
# Not every SMTP server accepts 8-bit bodies.
MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit")


def sanitize_header_text(text: str) -> str:
    """Return `text` on one line, with nothing that parses as an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def encode_address(address: str) -> str:
    """Return `address` with its domain in Punycode, unless its local part needs SMTPUTF8."""
    return parse_email(address).ascii_email or address


def build_email_message(message: OutboxMessage, sender: str) -> EmailMessage:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    email_message = EmailMessage(MESSAGE_POLICY)
    email_message["From"] = sender
    email_message["To"] = encode_address(message.recipient)
    email_message["Subject"] = sanitize_header_text(message.subject)
    email_message["Date"] = format_datetime(message.created_at)
    # The same on every attempt, so that mail clients can drop a duplicate.
    email_message["Message-ID"] = f"<{message.id}@{sender_domain}>"
    email_message["Auto-Submitted"] = "auto-generated"
    email_message.set_content(message.text_body)
    email_message.add_alternative(message.html_body, subtype="html")
    return email_message


def open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host or "", settings.smtp_port
    if settings.smtp_security == "tls":
        tls_context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(settings: Settings, message: OutboxMessage) -> None:
    email_message = build_email_message(message, settings.mail_from)
    with open_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(email_message, to_addrs=[encode_address(message.recipient)])
