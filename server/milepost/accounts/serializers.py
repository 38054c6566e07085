from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import serializers

from milepost.accounts.models import User
from milepost.common.serializers import ModelSerializer, Serializer


class CredentialsSerializer(Serializer):
    email = serializers.EmailField(max_length=254)
    password = serializers.CharField(max_length=128, trim_whitespace=False)


class SignUpSerializer(CredentialsSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            validate_password(attrs["password"], User(email=attrs["email"]))
        except ValidationError as error:
            raise serializers.ValidationError({"password": error.messages}) from error
        return attrs


class RefreshTokenSerializer(Serializer):
    refresh = serializers.CharField(max_length=1000)


class TokenPairSerializer(RefreshTokenSerializer):
    access = serializers.CharField()


class UserSerializer(ModelSerializer[User]):
    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_name",
            "is_email_verified",
            "distance_unit",
            "volume_unit",
            "consumption_unit",
            "created_at",
        ]
        read_only_fields = ["email", "is_email_verified"]
