from typing import Any

import msgspec
from rest_framework import serializers

from milepost.common.serializers import FloatField, ModelSerializer, Serializer
from milepost.vehicles.models import DEVICE_ID_PATTERN, MAX_ODOMETER_KM, Vehicle
from milepost.vehicles.schedule import TIME_OF_DAY_PATTERN, Schedule

MIN_SPEED_LIMIT_KMH = 10
MAX_SPEED_LIMIT_KMH = 250
TIME_OF_DAY_ERRORS: dict[str, Any] = {"invalid": "Enter a time as HH:MM."}
LENGTH_ERRORS = {"max_length": "Use at most {max_length} characters."}


class AllowedScheduleSerializer(Serializer):
    days = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7), min_length=1, max_length=7
    )
    start = serializers.RegexField(TIME_OF_DAY_PATTERN, error_messages=TIME_OF_DAY_ERRORS)
    end = serializers.RegexField(TIME_OF_DAY_PATTERN, error_messages=TIME_OF_DAY_ERRORS)
    ends_next_day = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> Any:
        # A PATCH makes nested fields optional too, but a schedule is always replaced whole.
        missing_names = [name for name in ("days", "start", "end") if name not in attrs]
        if missing_names:
            raise serializers.ValidationError(dict.fromkeys(missing_names, "This is required."))
        schedule = Schedule(
            days=sorted(set(attrs["days"])),
            start=attrs["start"],
            end=attrs["end"],
            ends_next_day=attrs.get("ends_next_day", False),
        )
        if not schedule.ends_next_day and schedule.end <= schedule.start:
            raise serializers.ValidationError({"end": "The end must be after the start."})
        if schedule.ends_next_day and schedule.end > schedule.start:
            raise serializers.ValidationError({"end": "A shift can last at most 24 hours."})
        return msgspec.to_builtins(schedule)


class VehicleSettingsSerializer(ModelSerializer[Vehicle]):
    device_id = serializers.RegexField(
        DEVICE_ID_PATTERN,
        error_messages={"invalid": "Use 1–64 letters, digits or the characters . _ : -"},
    )
    speed_limit_kmh = FloatField(min_value=MIN_SPEED_LIMIT_KMH, max_value=MAX_SPEED_LIMIT_KMH)
    allowed_schedule = AllowedScheduleSerializer(required=False, allow_null=True)
    odometer_km = FloatField(
        source="entered_odometer_km", min_value=0, max_value=MAX_ODOMETER_KM, required=False
    )

    class Meta:
        model = Vehicle
        fields = [
            "name",
            "plate",
            "device_id",
            "speed_limit_kmh",
            "allowed_schedule",
            "odometer_km",
            "fuel_type",
        ]
        extra_kwargs = {
            "name": {"error_messages": LENGTH_ERRORS},
            "plate": {"error_messages": LENGTH_ERRORS},
        }


class NewVehicleSerializer(VehicleSettingsSerializer):
    fleet_id = serializers.UUIDField()

    class Meta(VehicleSettingsSerializer.Meta):
        fields = ["fleet_id", *VehicleSettingsSerializer.Meta.fields]
