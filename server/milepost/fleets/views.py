from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import ListCreateAPIView
from rest_framework.serializers import BaseSerializer

from milepost.accounts.authentication import get_request_user
from milepost.fleets.models import Fleet
from milepost.fleets.selectors import list_fleets
from milepost.fleets.serializers import FleetSerializer
from milepost.fleets.services import create_fleet


class FleetListView(ListCreateAPIView[Fleet]):
    serializer_class = FleetSerializer

    def get_queryset(self) -> QuerySet[Fleet]:
        return list_fleets(get_request_user(self.request))

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        fleet = create_fleet(get_request_user(self.request), **serializer.validated_data)
        serializer.instance = self.get_queryset().get(id=fleet.id)
