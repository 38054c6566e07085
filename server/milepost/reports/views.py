from collections.abc import Callable
from typing import Any, TypeVar

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.accounts.units import get_user_units
from milepost.common.csv_files import Table, build_csv_response
from milepost.common.serializers import validate_input
from milepost.common.structs import CamelStruct
from milepost.common.units import Units
from milepost.fleets.permissions import require_member
from milepost.reports.activity import build_activity_report
from milepost.reports.fuel import build_fuel_report
from milepost.reports.maintenance import build_maintenance_report
from milepost.reports.responses import ActivityReport, FuelReport, MaintenanceReport
from milepost.reports.scope import ReportScope
from milepost.reports.serializers import ReportQuerySerializer
from milepost.reports.tables import build_activity_table, build_fuel_table, build_maintenance_table

ReportT = TypeVar("ReportT", bound=CamelStruct)


def describe_report(report_class: type[CamelStruct]) -> dict[str, Any]:
    return {
        "parameters": [ReportQuerySerializer],
        "responses": {(200, "application/json"): report_class, (200, "text/csv"): str},
    }


class ReportView(APIView):
    def build_response(
        self,
        report_type: str,
        build_report: Callable[[ReportScope], ReportT],
        build_table: Callable[[ReportT, Units], Table],
    ) -> HttpResponse:
        query = validate_input(ReportQuerySerializer, self.request.query_params)
        fleet, period = require_member(self.request, query["fleet_id"]).fleet, query["period"]
        report = build_report(ReportScope(fleet, query.get("vehicle_ids", []), period))
        if query["format"] == "json":
            return Response(report)
        table = build_table(report, get_user_units(get_request_user(self.request), fleet.unit))
        return build_csv_response(table, f"{report_type}-{period.start}-to-{period.end}.csv")


class ActivityReportView(ReportView):
    @extend_schema(**describe_report(ActivityReport))
    def get(self, request: Request) -> HttpResponse:
        return self.build_response("activity", build_activity_report, build_activity_table)


class FuelReportView(ReportView):
    @extend_schema(**describe_report(FuelReport))
    def get(self, request: Request) -> HttpResponse:
        return self.build_response("fuel", build_fuel_report, build_fuel_table)


class MaintenanceReportView(ReportView):
    @extend_schema(**describe_report(MaintenanceReport))
    def get(self, request: Request) -> HttpResponse:
        return self.build_response("maintenance", build_maintenance_report, build_maintenance_table)
