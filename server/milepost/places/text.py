"""How addresses are written and compared."""

import re
import unicodedata

HOUSE_NUMBER_FIRST_COUNTRIES = frozenset(
    {"AU", "CA", "DZ", "FR", "GB", "GH", "HK", "IE", "IN", "KE", "LK", "LU", "MA", "MY", "NG"}
    | {"NZ", "PH", "PK", "PR", "SA", "SG", "TH", "TN", "US", "VN", "ZA"}
)
# Letters that Unicode does not decompose into a base letter and an accent.
BASE_LETTERS = str.maketrans(
    {
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "æ": "ae",
        "œ": "oe",
        "ħ": "h",
        "\u0131": "i",
    }
)


def format_house_address(number: str, street_name: str, country_code: str) -> str:
    if country_code in HOUSE_NUMBER_FIRST_COUNTRIES:
        return f"{number} {street_name}"
    return f"{street_name} {number}"


def normalize_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    letters = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return letters.translate(BASE_LETTERS)


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, which hold only letters and digits."""
    return re.findall(r"[^\W_]+", normalize_text(text))


def join_words(text: str) -> str:
    return " ".join(split_words(text))


def get_number_digits(house_number: str) -> str:
    match = re.search(r"\d+", house_number)
    return match.group() if match else ""
