from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.accounts.units import get_user_units
from milepost.alerts import models
from milepost.alerts.acknowledgements import acknowledge_alerts
from milepost.alerts.responses import (
    AcknowledgedAlerts,
    Alert,
    AlertList,
    UnacknowledgedAlerts,
    build_alert,
)
from milepost.alerts.selectors import (
    count_unacknowledged,
    filter_after_cursor,
    filter_alerts,
    get_alert,
    list_alerts,
)
from milepost.alerts.serializers import (
    AcknowledgeAllSerializer,
    AlertFeedSerializer,
    AlertFilterSerializer,
)
from milepost.common.serializers import validate_input
from milepost.fleets.permissions import require_member


def build_alert_for_reader(request: Request, alert: models.Alert) -> Alert:
    return build_alert(alert, get_user_units(get_request_user(request), alert.vehicle.fleet.unit))


class AlertListView(APIView):
    @extend_schema(
        operation_id="alerts_list", parameters=[AlertFeedSerializer], responses=AlertList
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(AlertFeedSerializer, request.query_params)
        page_size, cursor_id = filters.pop("page_size"), filters.pop("cursor", None)
        alerts = filter_alerts(get_request_user(request), **filters)
        if cursor_id:
            alerts = filter_after_cursor(alerts, cursor_id)
        rows = list(alerts[: page_size + 1])
        results = [build_alert_for_reader(request, row) for row in rows[:page_size]]
        next_url = None
        if len(rows) > page_size:
            url = request.build_absolute_uri()
            next_url = replace_query_param(url, "cursor", str(results[-1].id))
        return Response(AlertList(results=results, next=next_url))


class UnacknowledgedAlertsView(APIView):
    @extend_schema(parameters=[AlertFilterSerializer], responses=UnacknowledgedAlerts)
    def get(self, request: Request) -> Response:
        filters = validate_input(AlertFilterSerializer, request.query_params)
        counted_at = timezone.now()
        count = count_unacknowledged(filter_alerts(get_request_user(request), **filters))
        return Response(UnacknowledgedAlerts(count=count, counted_at=counted_at))


class AcknowledgeAllView(APIView):
    @extend_schema(request=AcknowledgeAllSerializer, responses=AcknowledgedAlerts)
    def post(self, request: Request) -> Response:
        filters = validate_input(AcknowledgeAllSerializer, request.data)
        require_member(request, filters["fleet_id"])
        user, created_before = get_request_user(request), filters.pop("created_before")
        alerts = filter_alerts(user, **filters).filter(created_at__lte=created_before)
        count = acknowledge_alerts(alerts, filters["fleet_id"], user)
        return Response(AcknowledgedAlerts(count=count))


class AlertView(APIView):
    @extend_schema(responses=Alert)
    def get(self, request: Request, alert_id: UUID) -> Response:
        return Response(build_alert_for_reader(request, get_alert(alert_id)))


class AcknowledgeView(APIView):
    @extend_schema(request=None, responses=Alert)
    def post(self, request: Request, alert_id: UUID) -> Response:
        """Acknowledge the alert. If someone already has, the response names them."""
        fleet_id = get_alert(alert_id).fleet_id
        acknowledge_alerts(list_alerts().filter(id=alert_id), fleet_id, get_request_user(request))
        return Response(build_alert_for_reader(request, get_alert(alert_id)))
