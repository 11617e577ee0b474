import pytest

from homeround.exports.pdf.document import PageFrame, render_pdf
from homeround.exports.pdf.styles import TABLE_STYLE
from homeround.exports.pdf.tables import create_text_table
from homeround.exports.pdf.text import BoldText, create_paragraph, measure_text, wrap_text
from tests.exports.support import extract_pdf_text, list_page_texts

FRAME = PageFrame(title="Title", subject="Subject", footer="Footer")


async def render_table(rows):
    return await render_pdf(FRAME, lambda: [create_text_table({"Heading": 1}, rows, 300)])


async def render_in_five_positions(text):
    frame = PageFrame(title="Title", subject=text, footer=text)
    content = [
        create_paragraph(text),
        create_paragraph(BoldText(text)),
        create_text_table({"Heading": 1}, [[text]], frame.content_width),
    ]
    return extract_pdf_text(await render_pdf(frame, lambda: content))


@pytest.mark.parametrize(
    "full_name",
    [
        "Małgorzata Șerban-Đurić Ŵyn",
        "Ελένη Παπαδοπούλου",
        "Ґанна Їжакевич",
        "Անահիտ Հովհաննիսյան",
        "ნინო ბერიძე",
    ],
)
async def test_european_alphabets_have_glyphs(full_name):
    assert (await render_in_five_positions(full_name)).count(full_name) == 5


@pytest.mark.parametrize("text", ["<b>1 < 2", "&amp; &#65; &", "<font size=40>large</font>"])
async def test_markup_is_printed_literally(text):
    assert (await render_in_five_positions(text)).count(text) == 5


async def test_combining_accents_are_composed():
    assert (await render_in_five_positions("Zoe\u0308")).count("Zo\u00eb") == 5


async def test_character_without_a_glyph_is_printed_as_its_code_point():
    assert (await render_in_five_positions("Wei 王")).count("Wei [U+738B]") == 5


async def test_long_table_keeps_every_row_in_order():
    values = [f"row-{index}" for index in range(200)]
    words = extract_pdf_text(await render_table([[value] for value in values])).split()
    assert [word for word in words if word.startswith("row-")] == values


async def test_table_heading_repeats_on_each_page():
    page_texts = list_page_texts(await render_table([["value"]] * 100))
    assert [text.count("Heading") for text in page_texts] == [1, 1, 1]


async def test_page_number_states_the_page_count():
    page_texts = list_page_texts(await render_table([["value"]] * 100))
    assert "Page 2 of 3" in page_texts[1]


async def test_cell_taller_than_a_page_continues_on_the_next():
    assert extract_pdf_text(await render_table([["line\n" * 400]])).count("line") == 400


def test_word_wider_than_its_column_is_split():
    lines = wrap_text("W" * 200, TABLE_STYLE, 100)
    assert "".join(lines) == "W" * 200
    assert max(measure_text(line, TABLE_STYLE) for line in lines) <= 100
