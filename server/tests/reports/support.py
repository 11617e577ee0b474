from datetime import UTC, datetime, timedelta

from tests.exports.support import parse_csv_response

START = datetime(2027, 1, 15, 9, tzinfo=UTC)
DATE_RANGE = {"from_date": "2027-01-14", "to_date": "2027-01-16"}


def add_minutes(minute_count):
    return START + timedelta(minutes=minute_count)


def create_completed_visit(factory, service_user, worker, **values):
    defaults = {
        "status": "completed",
        "check_in_at": START,
        "check_in_method": "gps",
        "check_out_at": add_minutes(25),
        "check_out_method": "gps",
    }
    return factory.create_visit(service_user, worker, **defaults | values)


async def get_report(client, report_type, **parameters):
    response = await client.get(f"/admin/reports/{report_type}", params=DATE_RANGE | parameters)
    return response.raise_for_status().json()


def filter_nonzero_counts(metrics):
    return {category: count for category, count in metrics["counts"].items() if count}


async def get_total_counts(client, report_type, **parameters):
    return filter_nonzero_counts((await get_report(client, report_type, **parameters))["totals"])


async def list_csv_rows(client, report_type, **parameters):
    path = f"/admin/reports/{report_type}/records.csv"
    return parse_csv_response(await client.get(path, params=DATE_RANGE | parameters))
