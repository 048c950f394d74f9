import pytest

from ambertill.members.redaction import build_broad_redactor, build_narrow_redactor


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("José Peña", "Café for jose  pena", "Café for …"),
        ("Ines", "Café for INÉS", "Café for …"),
        ("Inés", "For Ine\u0301s", "For …"),
        ("Li Wu", "Lime for li wu", "Lime for …"),
        ("Ana O'Brien", "Ana O’Brien's banana", "…'s banana"),
        ("Νίκος", "για ΝΙΚΟΣ", "για …"),
        ("Алёна", "для АЛЕНА", "для …"),
        ("田中 太郎", "田中様へ", "…様へ"),
        ("김민수", "김민수님 커피", "…님 커피"),
        ("Ana", "Anaさん", "…さん"),
        ("...", "Wait... no ice", "Wait... no ice"),
    ],
)
def test_a_name_is_redacted_however_it_is_spelled(name, text, expected):
    assert build_broad_redactor([name], []).redact_text(text) == expected


@pytest.mark.parametrize(
    "spelling", ["+44 7700 900123", "07700 900123", "(07700) - 900 123", "٠٧٧٠٠٩٠٠١٢٣"]
)
def test_a_phone_is_redacted_with_any_prefix_and_separators(spelling):
    redactor = build_broad_redactor([], ["447700900123"])

    assert redactor.redact_text(f"Call {spelling} at 10:30") == "Call … at 10:30"


def test_text_about_anyone_keeps_one_word_of_a_name_and_a_short_phone():
    redactor = build_narrow_redactor(["Ana Ruiz", "Ben"], ["1234"])

    assert redactor.redact_text("Ana and Ben owe 12.34") == "Ana and Ben owe 12.34"
