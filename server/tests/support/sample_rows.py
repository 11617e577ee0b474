from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Enum, insert

from homeround.database.metadata import load_metadata
from homeround.database.types import Encrypted

TABLES = [table for table in load_metadata().sorted_tables if "org_id" in table.columns]


def build_sample_value(column, now):
    if isinstance(column.type, Encrypted):
        return "text"
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    values_by_type = {
        UUID: uuid4(),
        str: uuid4().hex,
        datetime: now,
        date: now.date(),
        time: now.time(),
        bool: True,
        list: [],
        **dict.fromkeys([int, float, Decimal], 1),
    }
    return values_by_type.get(column.type.python_type, {})


def fill_every_table(factory, database, now):
    """Insert one row in every table, all about one new worker and one new service user.

    Return the id of each row, by table name.
    """
    worker, service_user = factory.create_worker(), factory.create_service_user()
    ids_by_table = {
        "organisation": factory.organisation.id,
        "worker": worker.id,
        "service_user": service_user.id,
        "visit": factory.create_visit(service_user, worker).id,
    }
    for table in (table for table in TABLES if table.name not in ids_by_table):
        values = {}
        for column in table.columns:
            if column.foreign_keys:
                [foreign_key] = column.foreign_keys
                values[column.name] = ids_by_table.get(foreign_key.column.table.name)
            elif not column.nullable and column.identity is None:
                values[column.name] = build_sample_value(column, now)
        with database.engine.begin() as connection:
            connection.execute(insert(table), values)
        ids_by_table[table.name] = values.get("id")
    return ids_by_table
