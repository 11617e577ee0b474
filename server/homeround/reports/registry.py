from homeround.reports import visit_reports
from homeround.reports.enums import ReportType
from homeround.reports.follow_up_report import define_follow_ups_report
from homeround.reports.medication_report import define_medication_outcomes_report

REPORT_DEFINITIONS = {
    ReportType.PLANNED_VISITS: visit_reports.define_planned_visits_report(),
    ReportType.PUNCTUALITY: visit_reports.define_punctuality_report(),
    ReportType.MISSED_VISITS: visit_reports.define_missed_visits_report(),
    ReportType.MEDICATION_OUTCOMES: define_medication_outcomes_report(),
    ReportType.MANUAL_CHECK_INS: visit_reports.define_manual_check_ins_report(),
    ReportType.FOLLOW_UPS: define_follow_ups_report(),
}
