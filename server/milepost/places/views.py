from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.common.serializers import validate_input
from milepost.common.structs import CamelStruct
from milepost.fleets.models import Fleet
from milepost.fleets.permissions import require_member
from milepost.fleets.serializers import FleetFilterSerializer
from milepost.places.search import Place, search_places
from milepost.places.selectors import find_fleet_center


class PlaceQuerySerializer(FleetFilterSerializer):
    q = serializers.CharField(min_length=2, max_length=200)


class PlaceList(CamelStruct):
    results: list[Place]
    next: str | None


class PlaceListView(APIView):
    @extend_schema(
        operation_id="places_list", parameters=[PlaceQuerySerializer], responses=PlaceList
    )
    def get(self, request: Request) -> Response:
        """Search towns and addresses, nearest to the fleet (default: the user's oldest) first."""
        query = validate_input(PlaceQuerySerializer, request.query_params)
        fleet = (
            require_member(request, query["fleet_id"]).fleet
            if "fleet_id" in query
            else Fleet.objects.filter(memberships__user=get_request_user(request))
            .order_by("created_at")
            .first()
        )
        places = search_places(query["q"], find_fleet_center(fleet))
        return Response(PlaceList(results=places, next=None))
