from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import ListCreateAPIView
from rest_framework.serializers import BaseSerializer

from milepost.accounts.authentication import get_request_user
from milepost.support.models import Ticket
from milepost.support.serializers import TicketSerializer
from milepost.support.services import create_ticket


class TicketListView(ListCreateAPIView[Ticket]):
    serializer_class = TicketSerializer

    def get_queryset(self) -> QuerySet[Ticket]:
        return Ticket.objects.filter(user=get_request_user(self.request))

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        user = get_request_user(self.request)
        serializer.instance = create_ticket(user, **serializer.validated_data)
