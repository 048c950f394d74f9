import pytest

from ambertill.models.brands import Brand
from tests.support.mail import invite_staff


def rename_brand(cafe, name):
    cafe.server.update(Brand(id=cafe.brand_id), name=name)


def test_an_invitation_has_the_link_and_the_code_in_both_bodies(cafe, smtp):
    invite_staff(cafe)

    [mail] = smtp.inbox
    assert mail.message["Subject"] == "Join Harbor Coffee on Ambertill"
    assert {f"ambertill://invite?token={mail.token}", mail.token} <= set(mail.text.splitlines())
    assert f'href="ambertill://invite?token={mail.token}"' in mail.html


def test_an_invitation_is_written_in_the_requested_language(cafe, smtp):
    invite_staff(cafe, language="es", role="kitchen")

    [mail] = smtp.inbox
    assert mail.message["Subject"] == "Únete a Harbor Coffee en Ambertill"
    assert "como personal de cocina" in mail.text


def test_a_name_stays_text_in_html(cafe, smtp):
    rename_brand(cafe, "<b>Tom & {link}</b>")

    invite_staff(cafe)

    assert "<b>" not in smtp.inbox[0].html
    assert "&lt;b&gt;Tom &amp; {link}&lt;/b&gt;" in smtp.inbox[0].html


@pytest.mark.parametrize(
    ("brand_name", "expected_text"),
    [
        ("Café ☕", "Café ☕"),
        ("A\r\nBcc: b@example.com", "A Bcc: b@example.com"),
        ("A\u2028B\x85C", "A B C"),
        ("=?utf-8?q?A=0ABcc:_b@example.com?=", "= ?utf-8?q?A=0ABcc:_b@example.com?="),
    ],
)
def test_a_name_stays_text_in_the_subject(cafe, smtp, brand_name, expected_text):
    rename_brand(cafe, brand_name)

    invite_staff(cafe)

    [mail] = smtp.inbox
    assert mail.message["Subject"] == f"Join {expected_text} on Ambertill"
    assert "Bcc" not in mail.message


def test_an_international_domain_is_sent_as_punycode(cafe, smtp):
    invite_staff(cafe, email="noor@café.example.com")

    assert smtp.inbox[0].recipients == ["noor@xn--caf-dma.example.com"]
