"""Creates, migrates and seeds the development database, and prints its logins."""

import sys
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import Engine, update
from sqlalchemy.orm import Session

from dev.databases import create_database_if_missing, get_database_url
from dev.seed.agency import AGENCY, ORG_ID, build_email, create_agency
from dev.seed.current_visit import ensure_current_visit
from dev.seed.history import create_history
from dev.settings import build_development_settings
from homeround.core.clock import SystemClock
from homeround.database.migrate import migrate_database
from homeround.database.session import create_owner_engine
from homeround.organisations.models import Organisation
from homeround.settings import SettingsError
from homeround.workers.enums import Role
from homeround.workers.models import Worker


def seed_database(owner_engine: Engine, now: datetime) -> None:
    """Create the agency if it is missing, and bring its history up to `now`."""
    with Session(owner_engine) as session, session.begin():
        organisation = session.get(Organisation, ORG_ID) or create_agency(session, now)
        create_history(session, now, ZoneInfo(organisation.timezone))
        ensure_current_visit(session, now)
        care_workers = update(Worker).filter_by(org_id=ORG_ID, role=Role.CARE_WORKER)
        session.execute(care_workers.values(last_synced_at=now))


def main() -> None:
    try:
        database_url = get_database_url()
        create_database_if_missing(database_url)
    except SettingsError as error:
        sys.exit(str(error))
    migrate_database(database_url)
    owner_engine = create_owner_engine(build_development_settings(database_url, public_url=None))
    seed_database(owner_engine, SystemClock().get_time())

    print(f"Test logins, all with the password {AGENCY['password']}")
    for key, fields in AGENCY["workers"].items():
        print(f"  {build_email(key):<20} {fields['role'].replace('_', ' ')}")


if __name__ == "__main__":
    main()
