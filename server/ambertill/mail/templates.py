"""The layout that every e-mail shares, as plain text and as HTML."""

from dataclasses import asdict, dataclass
from html import escape

from ambertill.models.mail import Language

TEXT_TEMPLATE = """\
{introduction}

{action_label}:
{link}

{code_instructions}
{code}

{footer}
"""

HTML_TEMPLATE = """\
<!doctype html>
<html lang="{language}">
<head><meta name="viewport" content="width=device-width"><title>{subject}</title></head>
<body style="margin:0;padding:24px 16px;background:#F8FAFC;color:#0F172A;
  font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:28px;background:#FFFFFF;
  border:1px solid #E2E8F0;border-radius:18px">
<p style="margin:0;color:#92400E;font:bold 22px Georgia,serif">Ambertill</p>
<h1 style="margin:20px 0 8px;font-size:22px;line-height:1.25">{subject}</h1>
<p style="margin:0 0 24px">{introduction}</p>
<a href="{link}" style="display:block;padding:14px;border-radius:14px;background:#B45309;
  color:#FFFFFF;font-weight:bold;text-align:center;text-decoration:none">{action_label}</a>
<p style="margin:24px 0 8px;color:#475569">{code_instructions}</p>
<p style="margin:0;padding:12px;border-radius:14px;background:#F1F5F9;
  font:15px Menlo,Consolas,monospace;text-align:center;word-break:break-all">{code}</p>
<p style="margin:24px 0 0;color:#475569;font-size:13px">{footer}</p>
</div>
</body>
</html>
"""


@dataclass(frozen=True)
class MailContent:
    """An e-mail with one action: a deep link, and the same token as a code to paste."""

    language: Language
    subject: str
    introduction: str
    action_label: str
    code_instructions: str
    footer: str
    link: str
    code: str


def render_text_body(content: MailContent) -> str:
    return TEXT_TEMPLATE.format_map(asdict(content))


def render_html_body(content: MailContent) -> str:
    return HTML_TEMPLATE.format_map({name: escape(text) for name, text in asdict(content).items()})
