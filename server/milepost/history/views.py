from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.common.serializers import TimeRangeSerializer, validate_input
from milepost.history.responses import History
from milepost.history.selectors import get_history
from milepost.vehicles.selectors import get_vehicle


class HistoryView(APIView):
    @extend_schema(parameters=[TimeRangeSerializer], responses=History)
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        vehicle = get_vehicle(vehicle_id)
        time_range = validate_input(TimeRangeSerializer, request.query_params)
        return Response(get_history(vehicle, time_range["start"], time_range["end"]))
