"""The routers of all domains."""

from homeround.administrations.router import router as administrations_router
from homeround.alerts.router import router as alerts_router
from homeround.audit.router import router as audit_router
from homeround.auth.router import router as auth_router
from homeround.daily_schedule.router import router as daily_schedule_router
from homeround.events.router import router as events_router
from homeround.follow_ups.router import router as follow_ups_router
from homeround.health.router import router as health_router
from homeround.imports.router import router as imports_router
from homeround.late_entries.router import router as late_entries_router
from homeround.mar.router import router as mar_router
from homeround.medications.router import router as medications_router
from homeround.notes.router import router as notes_router
from homeround.organisations.router import router as organisations_router
from homeround.privacy.router import router as privacy_router
from homeround.queued_actions.router import router as queued_actions_router
from homeround.reports.router import router as reports_router
from homeround.schedules.router import router as schedules_router
from homeround.service_users.router import router as service_users_router
from homeround.tasks.router import router as tasks_router
from homeround.verifications.router import router as verifications_router
from homeround.visits.router import router as visits_router
from homeround.workers.router import router as workers_router

# Routers are matched in order, so the four that receive most requests come first.
ROUTERS = (
    visits_router,
    administrations_router,
    tasks_router,
    notes_router,
    alerts_router,
    audit_router,
    auth_router,
    daily_schedule_router,
    events_router,
    follow_ups_router,
    health_router,
    imports_router,
    late_entries_router,
    mar_router,
    medications_router,
    organisations_router,
    privacy_router,
    queued_actions_router,
    reports_router,
    schedules_router,
    service_users_router,
    verifications_router,
    workers_router,
)
