"""Tables that run over many pages.

ReportLab's `Table` copies all remaining rows at each page break, which takes quadratic time.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, PageBreak

from homeround.exports.pdf.styles import BORDER, MUTED_TINT, TABLE_HEADING_STYLE, TABLE_STYLE
from homeround.exports.pdf.text import wrap_text

CELL_PADDING = 4
# A longer row is divided, so that it can continue on the next page.
MAX_ROW_LINE_COUNT = 4


class PagedTable(Flowable):
    """Stacks `rows` from `start_index`, below a `header` that repeats on each page."""

    def __init__(self, header: Flowable, rows: Sequence[Flowable], start_index: int = 0) -> None:
        super().__init__()
        self._header = header
        self._rows = rows
        self._start_index = start_index

    def wrap(self, width: float, height: float) -> tuple[float, float]:
        """Never fit, so that the document always calls `split`."""
        return width, height + 1

    def split(self, width: float, height: float) -> list[Flowable]:
        body_height = height - self._header.wrap(width, height)[1]
        end_index = self._find_page_end(width, body_height)
        page_rows = self._rows[self._start_index : end_index]
        if end_index == len(self._rows):
            return [self._header, *page_rows] if body_height >= 0 else []
        if page_rows:
            remainder = PagedTable(self._header, self._rows, end_index)
            return [self._header, *page_rows, PageBreak(), remainder]

        parts = self._rows[end_index].split(width, body_height)
        if not parts:
            return []
        remainder = PagedTable(self._header, [*parts[1:], *self._rows[end_index + 1 :]])
        return [self._header, parts[0], PageBreak(), remainder]

    def _find_page_end(self, width: float, height: float) -> int:
        used_height = 0.0
        for index in range(self._start_index, len(self._rows)):
            used_height += self._rows[index].wrap(width, height)[1]
            if used_height > height:
                return index
        return len(self._rows)


class _TextRow(Flowable):
    """Draws `cells`, each of which is a list of lines that fit the width of its column."""

    def __init__(
        self,
        cells: Sequence[list[str]],
        column_widths: Sequence[float],
        style: ParagraphStyle,
        background: Color | None,
        *,
        is_first_part: bool,
        is_last_part: bool,
    ) -> None:
        super().__init__()
        self._cells = cells
        self._column_widths = column_widths
        self._style = style
        self._background = background
        self._is_last_part = is_last_part
        self._text_top = max(map(len, cells)) * style.leading + CELL_PADDING * is_last_part
        self.width = sum(column_widths)
        self.height = self._text_top + CELL_PADDING * is_first_part

    def draw(self) -> None:
        canvas, style = self.canv, self._style
        if self._background is not None:
            canvas.setFillColor(self._background)
            canvas.rect(0, 0, self.width, self.height, stroke=False, fill=True)
        if self._is_last_part:
            canvas.setStrokeColor(BORDER)
            canvas.setLineWidth(0.4)
            canvas.line(0, 0, self.width, 0)

        text = canvas.beginText()
        text.setFont(style.fontName, style.fontSize, style.leading)
        text.setFillColor(style.textColor)
        left: float = CELL_PADDING
        for lines, column_width in zip(self._cells, self._column_widths, strict=True):
            text.setTextOrigin(left, self._text_top - style.fontSize)
            text.textLines(lines)
            left += column_width
        canvas.drawText(text)


def create_text_table(
    columns: Mapping[str, float], rows: Iterable[Sequence[str]], width: float
) -> Flowable:
    """`columns` maps each heading to its relative width. Cells are plain text of any length."""
    column_widths = [width * weight / sum(columns.values()) for weight in columns.values()]
    [header] = _create_row_parts(list(columns), column_widths, TABLE_HEADING_STYLE, MUTED_TINT)
    parts = [part for row in rows for part in _create_row_parts(row, column_widths, TABLE_STYLE)]
    return PagedTable(header, parts)


def _create_row_parts(
    row: Sequence[str],
    column_widths: Sequence[float],
    style: ParagraphStyle,
    background: Color | None = None,
) -> Iterator[_TextRow]:
    cells = [
        wrap_text(text, style, column_width - 2 * CELL_PADDING)
        for text, column_width in zip(row, column_widths, strict=True)
    ]
    line_count = max(1, *map(len, cells))
    for start_index in range(0, line_count, MAX_ROW_LINE_COUNT):
        end_index = start_index + MAX_ROW_LINE_COUNT
        yield _TextRow(
            [lines[start_index:end_index] for lines in cells],
            column_widths,
            style,
            background,
            is_first_part=start_index == 0,
            is_last_part=end_index >= line_count,
        )
