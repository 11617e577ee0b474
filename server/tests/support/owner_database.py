from sqlalchemy import select, update
from sqlalchemy.orm import sessionmaker

from homeround.database.metadata import load_metadata

TABLE_NAMES = [table.name for table in load_metadata().sorted_tables]


class OwnerDatabase:
    """Reads and writes rows as their owner, to whom row-level policies do not apply."""

    def __init__(self, engine):
        self.engine = engine
        self._sessions = sessionmaker(engine, expire_on_commit=False)

    def insert_row(self, row):
        with self._sessions.begin() as session:
            session.add(row)
        return row

    def update_row(self, row, **values):
        model = type(row)
        with self._sessions.begin() as session:
            session.execute(update(model).where(model.id == row.id).values(values))

    def reload_row(self, row):
        return self.get_row(type(row), id=row.id)

    def get_row(self, model, **filters):
        [row] = self.list_rows(model, **filters)
        return row

    def list_rows(self, model, *, order_by=None, **filters):
        with self._sessions() as session:
            return session.scalars(select(model).filter_by(**filters).order_by(order_by)).all()

    def delete_all_rows(self):
        statements = [
            "ALTER TABLE audit_event DISABLE TRIGGER USER",
            *(f"DELETE FROM {table_name}" for table_name in reversed(TABLE_NAMES)),
            "ALTER TABLE audit_event ENABLE TRIGGER USER",
        ]
        with self.engine.begin() as connection:
            connection.exec_driver_sql(";".join(statements))
