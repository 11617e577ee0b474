"""Draws the boxes of a printed chart."""

from collections.abc import Sequence
from datetime import date

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from homeround.exports.pdf import styles
from homeround.mar.pdf.symbols import Symbol

LABEL_WIDTH = 38
BOX_HEIGHT = 21
HANDWRITING_BOX_HEIGHT = 28
KEY_BOX_SIZE = (22, 16)
DASH_INSET = 2


class BoxRow(Flowable):
    """A label, then one box for each of `symbols`."""

    def __init__(
        self, label: str, symbols: Sequence[Symbol], width: float, height: float = BOX_HEIGHT
    ) -> None:
        super().__init__()
        self._label = Symbol(label, color=styles.FOREGROUND)
        self._symbols = symbols
        self.width = width
        self.height = height

    def draw(self) -> None:
        box_width = (self.width - LABEL_WIDTH) / len(self._symbols)
        _draw_box(self.canv, self._label, 0, LABEL_WIDTH, self.height)
        for index, symbol in enumerate(self._symbols):
            _draw_box(self.canv, symbol, LABEL_WIDTH + index * box_width, box_width, self.height)


class KeyBox(Flowable):
    def __init__(self, symbol: Symbol) -> None:
        super().__init__()
        self._symbol = symbol
        self.width, self.height = KEY_BOX_SIZE

    def draw(self) -> None:
        _draw_box(self.canv, self._symbol, 0, self.width, self.height)


def create_date_row(dates: Sequence[date], width: float) -> BoxRow:
    symbols = [
        Symbol(
            code=str(day.day),
            caption=f"{day:%a}",
            color=styles.FOREGROUND,
            background=styles.PRIMARY_TINT,
        )
        for day in dates
    ]
    return BoxRow(f"{dates[0]:%b}", symbols, width)


def _draw_box(canvas: Canvas, symbol: Symbol, left: float, width: float, height: float) -> None:
    canvas.setLineWidth(0.4)
    canvas.setStrokeColor(styles.CONTROL_BORDER)
    canvas.setFillColor(symbol.background)
    canvas.rect(left, 0, width, height, fill=True)
    if symbol.is_dashed:
        canvas.setLineWidth(0.8)
        canvas.setStrokeColor(symbol.color)
        canvas.setDash([2, 1.5])
        canvas.rect(left + DASH_INSET, DASH_INSET, width - 2 * DASH_INSET, height - 2 * DASH_INSET)
        canvas.setDash([])

    centre_x, centre_y = left + width / 2, height / 2
    if symbol.code:
        canvas.setFillColor(symbol.color)
        canvas.setFont(styles.BOLD_FONT, 8)
        canvas.drawCentredString(centre_x, centre_y + (0.5 if symbol.caption else -3), symbol.code)
    if symbol.caption:
        canvas.setFillColor(styles.FOREGROUND)
        canvas.setFont(styles.REGULAR_FONT, 6.5)
        canvas.drawCentredString(centre_x, centre_y - 7, symbol.caption)
