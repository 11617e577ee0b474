import pytest

from homeround.follow_ups.models import FollowUp
from tests.reports.support import START, add_minutes, get_report, get_total_counts, list_csv_rows


@pytest.fixture
def create_follow_up(factory, administrator):
    def insert_follow_up(minutes_to_resolve=None, **values):
        defaults = {"cause": "concern_note", "title": "Concern", "summary": "Swollen ankle"}
        if minutes_to_resolve is not None:
            defaults |= {
                "resolved_at": add_minutes(minutes_to_resolve),
                "resolved_by": administrator.id,
            }
        factory.create_row(FollowUp, created_at=START, **defaults | values)

    return insert_follow_up


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [
        (60, "within_hour"),
        (61, "within_day"),
        (1440, "within_day"),
        (1441, "over_day"),
        (None, "open"),
    ],
)
async def test_resolution_time_bands(admin_client, create_follow_up, minutes, expected):
    create_follow_up(minutes)
    assert await get_total_counts(admin_client, "follow-ups") == {expected: 1}


async def test_automatic_closures_do_not_affect_the_times(admin_client, create_follow_up):
    create_follow_up(30)
    create_follow_up(90)
    create_follow_up(1, resolved_by=None)
    report = await get_report(admin_client, "follow-ups")
    assert report["totals"]["measures"] == {"median_minutes": 60, "max_minutes": 90}


async def test_causes_are_named(admin_client, create_follow_up):
    create_follow_up(cause="no_access")
    [group] = (await get_report(admin_client, "follow-ups", group_by="cause"))["groups"]
    assert (group["key"], group["label"]) == ("no_access", "No answer")


async def test_follow_up_with_no_author_belongs_to_the_visit_worker(
    admin_client, create_follow_up, visit
):
    create_follow_up(cause="late_check_in", visit_id=visit.id)
    [group] = (await get_report(admin_client, "follow-ups"))["groups"]
    assert group["label"] == "Grace Okafor"


async def test_csv_has_decrypted_text(admin_client, create_follow_up):
    create_follow_up(45, resolution_note="GP called")
    [row] = await list_csv_rows(admin_client, "follow-ups")
    names = ("Details", "Minutes to resolve", "Resolved by", "Resolution")
    assert [row[name] for name in names] == ["Swollen ankle", "45.0", "Priya Shah", "GP called"]
