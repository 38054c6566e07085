from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from milepost.alerts.drafts import AlertType
from milepost.common.serializers import ModelSerializer, Serializer
from milepost.notifications.models import NotificationPreferences
from milepost.notifications.pushes import MAX_REDELIVERED_PUSHES
from milepost.vehicles.schedule import TIME_OF_DAY_PATTERN

TIME_FORMAT = "%H:%M"
MAX_TOKEN_LENGTH = 4096


@extend_schema_field({"type": "string", "pattern": TIME_OF_DAY_PATTERN})
class TimeOfDayField(serializers.TimeField):
    format = TIME_FORMAT
    input_formats = [TIME_FORMAT]


class NotificationPreferencesSerializer(ModelSerializer[NotificationPreferences]):
    enabled_types = serializers.ListField(
        child=serializers.ChoiceField(AlertType.choices), max_length=len(AlertType)
    )
    quiet_start = TimeOfDayField(allow_null=True)
    quiet_end = TimeOfDayField(allow_null=True)
    allows_unauthorized_use_when_quiet = serializers.BooleanField()
    is_email_enabled = serializers.BooleanField()

    class Meta:
        model = NotificationPreferences
        fields = [
            "enabled_types",
            "quiet_start",
            "quiet_end",
            "allows_unauthorized_use_when_quiet",
            "is_email_enabled",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Check the quiet hours that result from a partial update of `self.instance`."""
        start, end = (
            attrs.get(name, getattr(self.instance, name)) for name in ("quiet_start", "quiet_end")
        )
        if (start is None) != (end is None):
            missing_key = "quietStart" if start is None else "quietEnd"
            raise serializers.ValidationError({missing_key: "Set both a start and an end."})
        if start is not None and start == end:
            raise serializers.ValidationError({"quietEnd": "The end must differ from the start."})
        return attrs


class PushTokenSerializer(Serializer):
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class PushConfirmationSerializer(Serializer):
    push_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_REDELIVERED_PUSHES
    )
