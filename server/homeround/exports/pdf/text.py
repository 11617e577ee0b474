"""Lays out text. Every string argument is plain text, never ReportLab markup."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, Paragraph, Spacer

from homeround.exports.pdf.styles import BODY_STYLE, FONT_CHARACTERS, HEADING_STYLE

MIN_HEIGHT_BELOW_HEADING = 110
MISSING_GLYPH = re.compile(rf"[^\s{re.escape(''.join(sorted(FONT_CHARACTERS)))}]")
# Enough for a name. Without a limit, a heading could become taller than a page.
MAX_CODE_POINT_COUNT = 30


@dataclass(frozen=True)
class BoldText:
    text: str


def normalise_text(text: str) -> str:
    """Compose letters with their accents, since ReportLab does not position combining marks.

    A character with no glyph becomes its code point, since all would print as the same box.
    """
    text = unicodedata.normalize("NFC", text)
    return MISSING_GLYPH.sub(lambda match: f"[U+{ord(match[0]):04X}]", text, MAX_CODE_POINT_COUNT)


def create_paragraph(*parts: str | BoldText, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    """Concatenate `parts`, and keep their line breaks."""
    return Paragraph("".join(map(_convert_to_markup, parts)), style)


def create_heading(text: str) -> list[Flowable]:
    """Return a section heading, which moves to the next page if little fits below it."""
    return [
        CondPageBreak(MIN_HEIGHT_BELOW_HEADING),
        Spacer(0, 12),
        create_paragraph(text, style=HEADING_STYLE),
        Spacer(0, 5),
    ]


def measure_text(text: str, style: ParagraphStyle) -> float:
    return stringWidth(text, style.fontName, style.fontSize)


def wrap_text(text: str, style: ParagraphStyle, width: float) -> list[str]:
    """Split `text` into lines no wider than `width`, within a word if necessary."""
    lines = simpleSplit(normalise_text(text), style.fontName, style.fontSize, width)
    return [part for line in lines for part in _split_wide_line(line, style, width)]


def truncate_text(text: str, style: ParagraphStyle, width: float) -> str:
    """Return `text` as one line, which ends with an ellipsis if it is incomplete."""
    lines = wrap_text(" ".join(text.split()), style, width - measure_text("…", style))
    return f"{lines[0]}…" if len(lines) > 1 else "".join(lines)


def _convert_to_markup(part: str | BoldText) -> str:
    if isinstance(part, BoldText):
        return f"<b>{_convert_to_markup(part.text)}</b>"
    return escape(normalise_text(part)).replace("\n", "<br/>")


def _split_wide_line(line: str, style: ParagraphStyle, width: float) -> Iterator[str]:
    start_index = 0
    if measure_text(line, style) > width:
        for index in range(1, len(line)):
            if measure_text(line[start_index : index + 1], style) > width:
                yield line[start_index:index]
                start_index = index
    yield line[start_index:]
