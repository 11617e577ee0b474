"""SQL expressions that turn stored ids and codes into words."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, case, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from homeround.medications.models import Medication
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker

Expression = SQLColumnExpression[Any]


def select_by_id(column: InstrumentedAttribute[Any], row_id: Expression) -> ColumnElement[Any]:
    """Select `column` of one row, with an index lookup.

    Row-level policies make the planner underestimate rows, so a join can become quadratic.
    """
    table = column.table
    return select(column).where(table.c.id == row_id).correlate_except(table).scalar_subquery()


def select_full_name(model: type[Worker | ServiceUser], row_id: Expression) -> ColumnElement[Any]:
    return select_by_id(model.full_name, row_id)


def select_medication_name(medication_id: Expression) -> ColumnElement[Any]:
    name = func.concat_ws(" ", Medication.name, Medication.strength)
    statement = select(name).where(Medication.id == medication_id)
    return statement.correlate_except(Medication).scalar_subquery()


def select_label(value: Expression, labels: Mapping[Any, str]) -> ColumnElement[Any]:
    return case({str(key): label for key, label in labels.items()}, value=cast(value, Text))
