import pytest


@pytest.fixture
def get_report(member_client, fleet):
    """Requests a report for the week from Monday 2 March 2026, unless `query` says otherwise."""

    def request_report(report_type, start="2026-03-02", end="2026-03-08", **query):
        parameters = {"fleetId": fleet.id, "from": start, "to": end, **query}
        return member_client.get(f"/reports/{report_type}", parameters)

    return request_report
