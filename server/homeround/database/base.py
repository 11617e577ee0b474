"""The declarative base, and the columns that tables share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

WorkerId = Annotated[UUID, mapped_column(ForeignKey("worker.id"))]
ServiceUserId = Annotated[UUID, mapped_column(ForeignKey("service_user.id"))]
VisitId = Annotated[UUID, mapped_column(ForeignKey("visit.id"))]


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # Text with a CHECK: under row-level security a native enum comparison cannot use an index.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=40,
            values_callable=_list_enum_values,
        ),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class OrganisationEntity(Entity):
    """A row that belongs to one organisation. Its table must have row-level policies."""

    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id"), sort_order=-1)


class Versioned:
    """A row that several people can edit. `version` increases with each edit."""

    version: Mapped[int] = mapped_column(default=1, sort_order=1)
