"""The A4 page frame: a running header, a footer and page numbers."""

import asyncio
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from homeround.exports.pdf.styles import (
    BOLD_FONT,
    CAPTION_STYLE,
    PRIMARY,
    REGULAR_FONT,
    create_style,
)
from homeround.exports.pdf.text import truncate_text

PAGE_MARGIN = 30
HEADER_HEIGHT = 24
FOOTER_HEIGHT = 12
PAGE_COUNT_WIDTH = 18
PAGE_COUNT_FORM_NAME = "page_count"
HEADER_TITLE_STYLE = create_style(BOLD_FONT, 9.5, PRIMARY)
HEADER_SUBJECT_STYLE = create_style(BOLD_FONT, 9.5)

# All documents share the registered fonts, and embedding a font is not thread-safe.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


@dataclass(frozen=True)
class PageFrame:
    """The text that every page repeats. A value too long for its line is truncated."""

    title: str
    subject: str
    footer: str
    is_landscape: bool = False

    @property
    def page_size(self) -> tuple[float, float]:
        return landscape(A4) if self.is_landscape else A4

    @property
    def content_width(self) -> float:
        return self.page_size[0] - 2 * PAGE_MARGIN


class _PageCountCanvas(Canvas):
    """Each page refers to a form that holds the page count, which is defined last."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm(PAGE_COUNT_FORM_NAME, lowery=-FOOTER_HEIGHT)
        _apply_style(self, CAPTION_STYLE)
        self.drawString(0, 0, str(page_count))
        self.endForm()
        super().save()


async def render_pdf(frame: PageFrame, create_content: Callable[[], Iterable[Flowable]]) -> bytes:
    """Call `create_content` and lay out its result, both outside the event loop."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, lambda: _build_document(frame, create_content()))


def _build_document(frame: PageFrame, content: Iterable[Flowable]) -> bytes:
    content_frame = Frame(
        PAGE_MARGIN,
        PAGE_MARGIN + FOOTER_HEIGHT,
        frame.content_width,
        frame.page_size[1] - 2 * PAGE_MARGIN - HEADER_HEIGHT - FOOTER_HEIGHT,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    page_template = PageTemplate(
        frames=[content_frame], onPage=lambda canvas, _document: _draw_frame(canvas, frame)
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=frame.page_size,
        pageTemplates=[page_template],
        initialFontName=REGULAR_FONT,
        title=frame.title,
        subject=frame.subject,
        author="",
        creator="Homeround",
        lang="en-GB",
    )
    document.build(list(content), canvasmaker=_PageCountCanvas)
    return output.getvalue()


def _draw_frame(canvas: Canvas, frame: PageFrame) -> None:
    page_width, page_height = frame.page_size
    right = page_width - PAGE_MARGIN
    header_baseline = page_height - PAGE_MARGIN - 8
    footer_baseline = PAGE_MARGIN - 4
    half_width = frame.content_width / 2

    canvas.saveState()
    _apply_style(canvas, HEADER_TITLE_STYLE)
    title = truncate_text(frame.title, HEADER_TITLE_STYLE, half_width)
    canvas.drawString(PAGE_MARGIN, header_baseline, title)
    _apply_style(canvas, HEADER_SUBJECT_STYLE)
    subject = truncate_text(frame.subject, HEADER_SUBJECT_STYLE, half_width)
    canvas.drawRightString(right, header_baseline, subject)
    canvas.setStrokeColor(PRIMARY)
    canvas.line(PAGE_MARGIN, header_baseline - 7, right, header_baseline - 7)

    _apply_style(canvas, CAPTION_STYLE)
    footer = truncate_text(frame.footer, CAPTION_STYLE, frame.content_width - 80)
    canvas.drawString(PAGE_MARGIN, footer_baseline, footer)
    canvas.translate(right - PAGE_COUNT_WIDTH, footer_baseline)
    canvas.drawRightString(0, 0, f"Page {canvas.getPageNumber()} of ")
    canvas.doForm(PAGE_COUNT_FORM_NAME)
    canvas.restoreState()


def _apply_style(canvas: Canvas, style: ParagraphStyle) -> None:
    canvas.setFont(style.fontName, style.fontSize)
    canvas.setFillColor(style.textColor)
