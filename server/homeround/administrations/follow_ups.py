"""Opens the follow-ups that a new administration calls for."""

from homeround.administrations.enums import FlagCause, Outcome
from homeround.administrations.rules import has_conflict, list_effective_administrations
from homeround.administrations.schemas import AdministrationResponse
from homeround.core.context import ServiceContext
from homeround.core.local_time import format_clock_time, format_day_and_time
from homeround.doses.allocation import group_by_dose
from homeround.doses.history import DoseHistory
from homeround.follow_ups.enums import FollowUpCause
from homeround.medications.messages import format_medication_name
from homeround.medications.schemas import MedicationResponse
from homeround.queued_actions.action import CareAction, open_action_follow_up

OUTCOME_LABELS = {
    Outcome.GIVEN: "Given",
    Outcome.REFUSED: "Refused",
    Outcome.MISSED: "Missed",
    Outcome.NOT_REQUIRED: "Not required",
}
FLAG_CAUSE_SENTENCES = {
    FlagCause.INTERVAL_VIOLATION: "It was too close to another dose.",
    FlagCause.DAILY_LIMIT_VIOLATION: "It was over the limit for 24 hours.",
    FlagCause.MEDICATION_STOPPED: "The medicine had been stopped.",
    FlagCause.NOT_DUE: "It was not due then.",
}


async def open_administration_follow_ups(
    context: ServiceContext,
    action: CareAction,
    history: DoseHistory,
    medication: MedicationResponse,
    administration: AdministrationResponse,
) -> None:
    """`history` must include `administration`."""
    name = format_medication_name(medication)
    if administration.flagged:
        sentences = [f"{name}. {_describe_record(context, administration)}."]
        sentences += [FLAG_CAUSE_SENTENCES[cause] for cause in administration.flag_causes]
        if administration.reason:
            sentences.append(f"Reason: {administration.reason}")
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.FLAGGED_DOSE,
            title="Medicine flagged",
            detail=" ".join(sentences),
        )

    if administration.due_at is None or administration.is_voided:
        return
    effective = list_effective_administrations(history.administrations)
    records = group_by_dose(effective)[medication.id, administration.due_at]
    reports = _describe_other_reports(context, action, history, administration)
    if has_conflict(records) or reports:
        due_time = format_day_and_time(administration.due_at, context.zone)
        descriptions = [*reports, *(_describe_record(context, record) for record in records)]
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.CONFLICTING_DOSE_RECORDS,
            title="Dose recorded twice",
            detail=f"{name}, due {due_time}. {'. '.join(descriptions)}.",
        )


def _describe_other_reports(
    context: ServiceContext,
    action: CareAction,
    history: DoseHistory,
    administration: AdministrationResponse,
) -> list[str]:
    """Describe the rejected Givens, still awaiting review, that a worker's Given repeats."""
    if action.is_admin_entry or administration.outcome != Outcome.GIVEN:
        return []
    return [
        f"Given at {format_clock_time(given.occurred_at, context.zone)},"
        f" reported by {given.recorded_by_name} and awaiting review"
        for given in history.list_other_pending_givens(action.visit.id, action.author_id)
        if given.medication_id == administration.medication_id
        and given.due_at == administration.due_at
    ]


def _describe_record(context: ServiceContext, administration: AdministrationResponse) -> str:
    label = OUTCOME_LABELS[administration.outcome]
    clock_time = format_clock_time(administration.occurred_at, context.zone)
    description = f"{label} at {clock_time}, recorded by {administration.recorded_by_name}"
    return f"{description}, then withdrawn" if administration.is_voided else description
