from rest_framework import serializers

from milepost.common.serializers import FloatField, Serializer, UUIDField
from milepost.vehicles.models import MAX_ODOMETER_KM

MIN_LITRES = 0.001
MAX_LITRES = 10_000
MAX_COST = 1_000_000_000


class FuelEntryValuesSerializer(Serializer):
    date = serializers.DateField()
    litres = FloatField(
        min_value=MIN_LITRES,
        max_value=MAX_LITRES,
        error_messages={"min_value": "Enter an amount above 0."},
        help_text="kWh for an electric vehicle.",
    )
    cost = FloatField(min_value=0, max_value=MAX_COST)
    currency = serializers.RegexField(
        r"^[A-Z]{3}$", error_messages={"invalid": "Enter a currency code such as USD."}
    )
    odometer_km = FloatField(min_value=0, max_value=MAX_ODOMETER_KM)
    is_full_tank = serializers.BooleanField(required=False, help_text="Defaults to true.")
    has_missed_fill = serializers.BooleanField(required=False, help_text="Defaults to false.")


class NewFuelEntrySerializer(FuelEntryValuesSerializer):
    id = UUIDField(required=False, help_text="A repeated ID is the same entry.")
    vehicle_id = UUIDField()
