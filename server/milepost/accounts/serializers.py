from typing import Any

from rest_framework import serializers

from milepost.accounts.codes import CODE_LENGTH
from milepost.accounts.models import User, normalize_email
from milepost.accounts.passwords import validate_new_password
from milepost.common.serializers import ModelSerializer, Serializer


class EmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=128, trim_whitespace=False)


class EmailSerializer(Serializer):
    email = EmailField()


class PasswordSerializer(Serializer):
    password = PasswordField()


class CodeSerializer(Serializer):
    code = serializers.CharField(min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class CredentialsSerializer(EmailSerializer, PasswordSerializer):
    pass


class SignUpSerializer(CredentialsSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_new_password(attrs["password"], attrs["email"], "password")
        return attrs


class PasswordResetSerializer(SignUpSerializer, CodeSerializer):
    pass


class PasswordChangeSerializer(Serializer):
    current_password = PasswordField()
    new_password = PasswordField()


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
