from rest_framework import serializers

from milepost.common.serializers import ModelSerializer
from milepost.support.models import Ticket


class TicketSerializer(ModelSerializer[Ticket]):
    subject = serializers.CharField(max_length=120)
    message = serializers.CharField(max_length=5000)

    class Meta:
        model = Ticket
        fields = ["number", "subject", "message", "status", "created_at"]
        read_only_fields = ["status"]
