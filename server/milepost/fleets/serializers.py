from functools import cache
from zoneinfo import available_timezones

from rest_framework import serializers

from milepost.accounts.serializers import EmailField
from milepost.common.serializers import ModelSerializer, Serializer
from milepost.fleets.models import Fleet, Invitation, Membership, Role


@cache
def get_time_zone_names() -> set[str]:
    # These two name no location, and the app's Intl.DateTimeFormat throws on them.
    return available_timezones() - {"Factory", "localtime"}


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


class MemberSerializer(ModelSerializer[Membership]):
    fleet_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(source="user.email", read_only=True)
    display_name = serializers.CharField(source="user.display_name", read_only=True)

    class Meta:
        model = Membership
        fields = ["id", "fleet_id", "user_id", "email", "display_name", "role", "created_at"]


class NewInviteSerializer(Serializer):
    fleet_id = serializers.UUIDField()
    email = EmailField()
    role = serializers.ChoiceField(Role.choices, default=Role.MEMBER)


class InviteSerializer(ModelSerializer[Invitation]):
    fleet_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Invitation
        fields = [
            "id",
            "fleet_id",
            "email",
            "role",
            "delivery_status",
            "is_expired",
            "expires_at",
            "created_at",
        ]
        read_only_fields = fields


class ReceivedInviteSerializer(ModelSerializer[Invitation]):
    fleet_name = serializers.CharField(source="fleet.name")
    inviter_name = serializers.CharField(source="inviter.display_name")
    inviter_email = serializers.EmailField(source="inviter.email")

    class Meta:
        model = Invitation
        fields = ["id", "fleet_name", "role", "inviter_name", "inviter_email", "expires_at"]


class ReceivedInviteListSerializer(Serializer):
    results = ReceivedInviteSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    is_verification_required = serializers.BooleanField()


class InviteLinkSerializer(Serializer):
    token = serializers.CharField(max_length=200)
