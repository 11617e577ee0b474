"""The readable form of an export."""

import math
from collections.abc import AsyncIterator, Iterator, Sequence
from functools import partial
from uuid import UUID

from reportlab.platypus import Flowable, Spacer

from homeround.exports.labels import format_full_time
from homeround.exports.pdf.document import PageFrame, render_pdf
from homeround.exports.pdf.styles import TITLE_STYLE
from homeround.exports.pdf.tables import create_text_table
from homeround.exports.pdf.text import create_heading, create_paragraph
from homeround.privacy.export.plan import ExportPlan
from homeround.privacy.export.reader import ExportReader
from homeround.privacy.export.section import Section
from homeround.privacy.export.table_rows import TableRow, build_table_rows, get_table_columns
from homeround.privacy.name_index import NAME_PLACEHOLDER
from homeround.service_users.models import ServiceUser

# ReportLab holds a whole document in memory, so a long record is divided into several files.
MAX_PART_ROW_COUNT = 4000

SERVICE_USER_NOTE = (
    "Staff are named where they gave or arranged care. Where another service user's full name"
    f" was written, it reads {NAME_PLACEHOLDER}, and an alert about several people is listed"
    " without its text. Any photos of medicine packs are in the photos folder."
)
WORKER_NOTE = (
    "Visits and care entries are listed without the people visited or the details of their care."
    " Positions are rounded to about a kilometre, so that they do not show anyone's home."
)

Part = dict[Section, Sequence[UUID]]


def split_into_parts(row_ids_by_section: Part) -> list[Part]:
    row_count = sum(map(len, row_ids_by_section.values()))
    parts: list[Part] = [{} for _ in range(math.ceil(row_count / MAX_PART_ROW_COUNT))]
    preceding_row_count = 0
    for section, row_ids in row_ids_by_section.items():
        for part_index, part in enumerate(parts):
            start_index = part_index * MAX_PART_ROW_COUNT - preceding_row_count
            end_index = start_index + MAX_PART_ROW_COUNT
            if part_ids := row_ids[max(start_index, 0) : max(end_index, 0)]:
                part[section] = part_ids
        preceding_row_count += len(row_ids)
    return parts


async def render_pdf_files(reader: ExportReader) -> AsyncIterator[tuple[str, bytes]]:
    """Yield the name and content of each file."""
    plan = reader.plan
    parts = split_into_parts(plan.row_ids_by_section)
    for part_number, part in enumerate(parts, start=1):
        file_name, title = "record.pdf", "Personal record"
        if len(parts) > 1:
            file_name = f"record-part-{part_number:02}.pdf"
            title += f", part {part_number} of {len(parts)}"
        frame = PageFrame(title, plan.person.full_name, _build_footer(plan))
        rows_by_section = {
            section: await _read_table_rows(reader, section, row_ids)
            for section, row_ids in part.items()
        }
        # The generators run on the rendering thread.
        introduction = _create_introduction(plan, parts, frame) if part_number == 1 else iter(())
        content = partial(_create_content, introduction, rows_by_section, frame)
        yield file_name, await render_pdf(frame, content)


async def _read_table_rows(
    reader: ExportReader, section: Section, row_ids: Sequence[UUID]
) -> list[TableRow]:
    pages = reader.read_pages(section, row_ids, partial(build_table_rows, reader.plan, section))
    return [row async for rows in pages for row in rows]


def _build_footer(plan: ExportPlan) -> str:
    export_time = format_full_time(plan.exported_at, plan.zone)
    return f"Confidential. Exported {export_time} by {plan.exported_by_name}."


def _create_introduction(
    plan: ExportPlan, parts: list[Part], frame: PageFrame
) -> Iterator[Flowable]:
    yield create_paragraph(plan.person.full_name, style=TITLE_STYLE)
    yield Spacer(0, 6)
    yield create_paragraph(
        f"This is what {plan.organisation_name} holds about them in Homeround."
        f" Times are for {plan.zone.key.replace('_', ' ')}."
        " The file record.json has the same entries, for use in another system.\n\n",
        SERVICE_USER_NOTE if isinstance(plan.person, ServiceUser) else WORKER_NOTE,
    )
    columns = {"Section": 2.0, "Entries": 2.0} | ({"Part": 1.0} if len(parts) > 1 else {})
    rows = [
        [section.title, f"{len(row_ids):,}", _format_part_range(section, parts)][: len(columns)]
        for section, row_ids in plan.row_ids_by_section.items()
    ]
    yield from create_heading("Contents")
    yield create_text_table(columns, rows, frame.content_width)


def _format_part_range(section: Section, parts: list[Part]) -> str:
    numbers = [str(number) for number, part in enumerate(parts, start=1) if section in part]
    return f"{numbers[0]} to {numbers[-1]}" if len(numbers) > 1 else "".join(numbers)


def _create_content(
    introduction: Iterator[Flowable],
    rows_by_section: dict[Section, list[TableRow]],
    frame: PageFrame,
) -> Iterator[Flowable]:
    yield from introduction
    for section, rows in rows_by_section.items():
        yield from create_heading(section.title)
        yield create_text_table(get_table_columns(section), rows, frame.content_width)
