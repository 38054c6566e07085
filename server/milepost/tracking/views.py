from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from milepost.common.serializers import TimeRangeSerializer, validate_input
from milepost.tracking.models import Position
from milepost.tracking.responses import PositionList, build_position
from milepost.vehicles.selectors import get_vehicle

POSITION_PAGE_SIZE = 2_000


class PositionListView(APIView):
    @extend_schema(parameters=[TimeRangeSerializer], responses=PositionList)
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        vehicle = get_vehicle(vehicle_id)
        time_range = validate_input(TimeRangeSerializer, request.query_params)
        positions = Position.objects.filter(
            vehicle=vehicle, ts__gte=time_range["start"], ts__lt=time_range["end"]
        )
        fixes = list(
            positions.order_by("ts").values_list("fix", flat=True)[: POSITION_PAGE_SIZE + 1]
        )
        next_url = None
        if len(fixes) > POSITION_PAGE_SIZE:
            cursor = fixes.pop().ts.isoformat()
            next_url = replace_query_param(request.build_absolute_uri(), "from", cursor)
        results = [build_position(vehicle.id, fix) for fix in fixes]
        return Response(PositionList(results=results, next=next_url))
