from rest_framework import serializers

from milepost.common.serializers import FloatField, Serializer, UUIDField
from milepost.maintenance.models import MAX_TITLE_LENGTH
from milepost.vehicles.models import MAX_ODOMETER_KM

MAX_INTERVAL_KM = 1_000_000
MAX_INTERVAL_DAYS = 3650


class PlanSettingsSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    every_km = FloatField(min_value=1, max_value=MAX_INTERVAL_KM, required=False, allow_null=True)
    every_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, required=False, allow_null=True
    )
    last_done_km = FloatField(
        min_value=0,
        max_value=MAX_ODOMETER_KM,
        required=False,
        help_text="A new plan defaults to the vehicle's odometer.",
    )
    last_done_at = serializers.DateField(required=False, help_text="A new plan defaults to today.")


class NewPlanSerializer(PlanSettingsSerializer):
    id = UUIDField(required=False, help_text="A repeated ID is the same plan.")
    vehicle_id = UUIDField()


class NewServiceRecordSerializer(Serializer):
    id = UUIDField(required=False, help_text="A repeated ID is the same record.")
    date = serializers.DateField(required=False, help_text="Defaults to today.")
    odometer_km = FloatField(
        min_value=0,
        max_value=MAX_ODOMETER_KM,
        required=False,
        help_text="Defaults to the vehicle's odometer.",
    )
