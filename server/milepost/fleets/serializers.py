from functools import cache
from zoneinfo import available_timezones

from rest_framework import serializers

from milepost.common.serializers import ModelSerializer, Serializer
from milepost.fleets.models import Fleet, Role

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError("Choose a time zone such as America/Chicago.")


class FleetSerializer(ModelSerializer[Fleet]):
    role = serializers.ChoiceField(Role.choices, read_only=True)
    owner_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Fleet
        fields = ["id", "name", "time_zone", "unit", "role", "owner_id", "created_at"]
        extra_kwargs = {"time_zone": {"validators": [validate_time_zone]}}


class FleetFilterSerializer(Serializer):
    fleet_id = serializers.UUIDField(required=False)
