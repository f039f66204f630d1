"""Normalisation of display names for case- and accent-insensitive search in any script."""

import re
import unicodedata

# Only marks that writers treat as optional. Removing every combining mark would merge
# different names in kana, Devanagari and Thai.
OPTIONAL_MARKS = re.compile(
    "["
    "\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff"  # Latin, Greek and Cyrillic diacritics
    "\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7"  # Hebrew points
    "\u0640\u064b-\u065f\u0670"  # Arabic tatweel and harakat
    "\ufe00-\ufe0f\U000e0100-\U000e01ef"  # variation selectors
    "]"
)
LETTERS_WITHOUT_DECOMPOSITION = str.maketrans(
    {
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "æ": "ae",
        "œ": "oe",
        "þ": "th",
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{MODIFIER LETTER APOSTROPHE}": "'",
    }
)
KATAKANA_TO_HIRAGANA = {code_point: code_point - 0x60 for code_point in range(0x30A1, 0x30F7)}


def build_search_key(name: str) -> str:
    """Return the form in which names and queries are compared.

    Keys are stored, so a change here needs a migration that rebuilds them.
    """
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", name).casefold())
    visible = "".join(
        character
        for character in OPTIONAL_MARKS.sub("", decomposed)
        if unicodedata.category(character) != "Cf"
    )
    composed = unicodedata.normalize("NFC", visible)
    mapped = composed.translate(LETTERS_WITHOUT_DECOMPOSITION).translate(KATAKANA_TO_HIRAGANA)
    return " ".join(mapped.split())


def list_bigrams(search_key: str) -> list[str]:
    """Return the distinct two-character substrings of `search_key`."""
    return sorted({search_key[index : index + 2] for index in range(len(search_key) - 1)})
