"""The fonts, colours and text styles of every PDF."""

from pathlib import Path

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont, registerFontFamily
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# Covers the Latin, Greek, Cyrillic, Armenian and Georgian alphabets.
REGULAR_FONT = "DejaVuSansCondensed"
BOLD_FONT = "DejaVuSansCondensed-Bold"


def _register_font(font_name: str) -> set[str]:
    """Return the characters for which the font has a glyph."""
    font = TTFont(font_name, str(FONT_DIRECTORY / f"{font_name}.ttf"))
    registerFont(font)
    return set(map(chr, font.face.charToGlyph))


FONT_CHARACTERS = _register_font(REGULAR_FONT) & _register_font(BOLD_FONT)
registerFontFamily(REGULAR_FONT, normal=REGULAR_FONT, bold=BOLD_FONT)

FOREGROUND = HexColor("#212529")
MUTED = HexColor("#565e64")
MUTED_TINT = HexColor("#eceff1")
BORDER = HexColor("#c3c9ce")
CONTROL_BORDER = HexColor("#7d868d")
PRIMARY = HexColor("#005fcc")
PRIMARY_TINT = HexColor("#e3eefc")
SUCCESS = HexColor("#1b6e30")
WARNING = HexColor("#7c4700")
WARNING_TINT = HexColor("#fff3cd")
DANGER = HexColor("#b02a37")
DANGER_TINT = HexColor("#fde8ea")


def create_style(font_name: str, font_size: float, color: Color = FOREGROUND) -> ParagraphStyle:
    return ParagraphStyle(
        f"{font_name}-{font_size}",
        fontName=font_name,
        fontSize=font_size,
        leading=font_size * 1.3,
        textColor=color,
    )


TITLE_STYLE = create_style(BOLD_FONT, 16)
HEADING_STYLE = create_style(BOLD_FONT, 11)
BODY_STYLE = create_style(REGULAR_FONT, 9.5)
TABLE_STYLE = create_style(REGULAR_FONT, 8.5)
TABLE_HEADING_STYLE = create_style(BOLD_FONT, 8, MUTED)
CAPTION_STYLE = create_style(REGULAR_FONT, 8, MUTED)
