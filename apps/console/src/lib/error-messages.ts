import { ApiError, type ErrorCode, NetworkError } from "@homeround/api-client";

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  absence_overlap: "Another absence already covers some of this time. Change that one instead.",
  account_disabled: "This account has been disabled. Ask an administrator in your office.",
  action_not_acceptable:
    "One of these entries no longer fits the record, so none was accepted. Add them as a late entry, then dismiss them.",
  already_corrected: "Someone has already corrected this record. Cancel to see their correction.",
  care_ended: "Their care has ended. Restart it before making this change.",
  console_access_denied:
    "This is for office staff. Care workers sign in on the Homeround phone app.",
  email_in_use: "Another account already uses that email address.",
  forbidden: "Your account isn't allowed to do this. Ask an administrator in your office.",
  incorrect_password: "That isn't your current password.",
  invalid_credentials: "That email address and password don't match. Check them and try again.",
  invalid_dose:
    "One of the doses no longer matches the medicine's times. Check the person's medicines.",
  last_administrator: "This is your only administrator. Make someone else an administrator first.",
  medication_stopped:
    "Someone else has just changed or stopped this medicine, so yours has not been saved. Cancel to see the latest details.",
  not_found: "That record is no longer there. Close this and check the latest details.",
  rate_limited: "There have been too many attempts. Wait a few minutes, then try again.",
  request_too_large: "That is too large to send. Try a smaller one.",
  retention_period_active:
    "This record must still be kept, so nothing was erased. Their care has restarted or the retention period has changed.",
  service_unavailable: "Homeround is unavailable at the moment. Try again in a minute.",
  validation_failed: "Some of these details weren't accepted. Check them and try again.",
  visit_already_started: "This visit has already started, so it can't be changed that way.",
  visit_cancelled: "This visit has been cancelled, so it can't be changed.",
  worker_disabled: "That worker's account is disabled. Enable it, or choose someone else.",
};

/** Converts any failure to a sentence for office staff. The API's own messages are technical. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError)
    return "We can't reach Homeround. Check your connection and try again.";
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  return message ?? "Something went wrong. Try again in a moment.";
}
