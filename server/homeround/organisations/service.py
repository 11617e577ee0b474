from datetime import datetime
from uuid import uuid4

from sqlalchemy import Engine, exists, select
from sqlalchemy.orm import Session

from homeround.audit.models import AuditEvent
from homeround.audit.service import update_with_audit
from homeround.auth.models import AuthUser
from homeround.auth.passwords import compute_password_hash
from homeround.core.context import RequestContext
from homeround.database.queries import check_version, lock_row
from homeround.events.service import publish_event
from homeround.organisations.models import Organisation
from homeround.organisations.schemas import OrganisationCreate, OrganisationUpdate, SetupChecklist
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit
from homeround.workers.enums import Role
from homeround.workers.errors import translate_email_conflict
from homeround.workers.models import Worker


def create_organisation(owner_engine: Engine, details: OrganisationCreate, now: datetime) -> Worker:
    """Create an organisation and return its first administrator."""
    organisation = Organisation(id=uuid4(), name=details.name)
    auth_user = AuthUser(
        id=uuid4(), org_id=organisation.id, password_hash=compute_password_hash(details.password)
    )
    administrator = Worker(
        org_id=organisation.id,
        auth_user_id=auth_user.id,
        full_name=details.admin_name,
        email=details.admin_email,
        role=Role.ADMINISTRATOR,
    )
    audit_event = AuditEvent(
        org_id=organisation.id,
        entity=Organisation.__tablename__,
        entity_id=organisation.id,
        action="create",
        at=now,
        time_marks=[],
        new_values=details.model_dump(exclude={"password"}),
    )
    with Session(owner_engine, expire_on_commit=False) as session, translate_email_conflict():
        for row in (organisation, auth_user, administrator, audit_event):
            session.add(row)
            session.flush()
        session.commit()
    return administrator


async def update_organisation(context: RequestContext, request: OrganisationUpdate) -> Organisation:
    organisation = await lock_row(context.session, Organisation, context.org_id)
    check_version(organisation, request.expected_version)
    changes = request.get_changes()
    if "allow_manual_checkin" in changes and organisation.manual_checkin_decided_at is None:
        changes["manual_checkin_decided_at"] = context.now
    if await update_with_audit(context, organisation, changes):
        await publish_event(context, "organisation", organisation.id)
    return organisation


async def get_setup_checklist(context: RequestContext) -> SetupChecklist:
    statement = select(
        exists().where(Worker.id != context.actor.id).label("has_workers"),
        exists().select_from(ServiceUser).label("has_service_users"),
        exists().select_from(Visit).label("has_visits"),
    )
    return SetupChecklist(
        has_office_phone=context.organisation.office_phone is not None,
        has_decided_manual_checkin=context.organisation.manual_checkin_decided_at is not None,
        **(await context.session.execute(statement)).mappings().one(),
    )
