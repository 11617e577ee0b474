import csv
from io import BytesIO, StringIO

from pypdf import PdfReader


def list_page_texts(pdf_bytes):
    """Return the text of each page, with every run of whitespace as one space."""
    pages = PdfReader(BytesIO(pdf_bytes)).pages
    return [" ".join(page.extract_text().split()) for page in pages]


def extract_pdf_text(pdf_bytes):
    return " ".join(list_page_texts(pdf_bytes))


def parse_csv_response(response):
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))
