from homeround.imports.errors import UnreadableFileError
from homeround.imports.files.csv_reader import HeadingCounter, read_csv
from homeround.imports.files.sheets import Sheet, check_file_size
from homeround.imports.files.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_sheets(content: bytes, count_headings: HeadingCounter) -> list[Sheet]:
    """Return the non-empty sheets. The content decides the format, whatever the file's name."""
    check_file_size(len(content))
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnreadableFileError(
            "file is an xls or encrypted workbook",
            "This workbook has a password, or is in the old Excel format (.xls)."
            " Save a copy as an Excel workbook (.xlsx) with no password.",
        )
    is_workbook = content.startswith(ZIP_SIGNATURE)
    sheets = read_xlsx(content) if is_workbook else [read_csv(content, count_headings)]
    if not any(sheet.rows for sheet in sheets):
        raise UnreadableFileError(
            "file is empty", "This file is empty. Check that you chose the right one."
        )
    return [sheet for sheet in sheets if sheet.rows]
