from rest_framework import serializers

from milepost.alerts.drafts import AlertType
from milepost.common.serializers import Serializer

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class AlertFilterSerializer(Serializer):
    fleet_id = serializers.UUIDField(required=False)
    vehicle_id = serializers.UUIDField(required=False)
    type = serializers.ChoiceField(AlertType.choices, required=False)


class AlertFeedSerializer(AlertFilterSerializer):
    # Without allow_null, DRF reads a boolean that is absent from the query as false.
    is_acknowledged = serializers.BooleanField(required=False, allow_null=True)
    cursor = serializers.UUIDField(required=False)
    page_size = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


class AcknowledgeAllSerializer(AlertFilterSerializer):
    fleet_id = serializers.UUIDField()
    created_before = serializers.DateTimeField(
        help_text="Alerts stored after this time stay unacknowledged."
    )
