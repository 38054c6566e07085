from datetime import date
from typing import Any
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from milepost.common.serializers import AnyField, Serializer
from milepost.reports.periods import MAX_PERIOD_DAYS, Period
from milepost.vehicles.records import EARLIEST_DATE

MAX_VEHICLE_COUNT = 100
LATEST_DATE = date(2999, 12, 31)
DATE_VALIDATORS = [MinValueValidator(EARLIEST_DATE), MaxValueValidator(LATEST_DATE)]


class VehicleIdsField(serializers.CharField):
    def to_internal_value(self, data: Any) -> Any:
        ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_VEHICLE_COUNT)
        vehicle_ids: list[UUID] = ids.run_validation(super().to_internal_value(data).split(","))
        return vehicle_ids


class ReportQuerySerializer(Serializer):
    fleet_id = serializers.UUIDField()
    vehicle_ids = VehicleIdsField(
        required=False, help_text=f"At most {MAX_VEHICLE_COUNT}, comma-separated. Absent for all."
    )
    format = serializers.ChoiceField(["json", "csv"], default="json")

    def get_fields(self) -> dict[str, AnyField]:
        options: dict[str, Any] = {
            "validators": DATE_VALIDATORS,
            "help_text": "Inclusive, in the fleet's time zone.",
        }
        return {
            **super().get_fields(),
            "from": serializers.DateField(source="start", **options),
            "to": serializers.DateField(source="end", **options),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        period = Period(attrs["start"], attrs["end"])
        if period.day_count < 1:
            raise serializers.ValidationError({"to": "The end cannot be before the start."})
        if period.day_count > MAX_PERIOD_DAYS:
            raise serializers.ValidationError({"to": "Choose a period of at most a year."})
        return {**attrs, "period": period}
