from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import RetrieveUpdateAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from milepost.accounts import passwords, serializers, services
from milepost.accounts.authentication import get_request_sign_in_id, get_request_user
from milepost.accounts.models import User
from milepost.accounts.rate_limits import get_client_ip
from milepost.accounts.sign_ins import end_sign_in, rotate_tokens, start_sign_in
from milepost.common.serializers import validate_input
from milepost.common.views import PublicView


class SignUpView(PublicView):
    @extend_schema(
        request=serializers.SignUpSerializer, responses={201: serializers.TokenPairSerializer}
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.SignUpSerializer, request.data)
        user = services.create_account(**body, client_ip=get_client_ip(request))
        return Response(start_sign_in(user), status=status.HTTP_201_CREATED)


class LoginView(PublicView):
    @extend_schema(
        request=serializers.CredentialsSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.CredentialsSerializer, request.data)
        user = services.authenticate_user(**body, client_ip=get_client_ip(request))
        return Response(start_sign_in(user))


class RefreshView(PublicView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.RefreshTokenSerializer, request.data)
        return Response(rotate_tokens(body["refresh"]))


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sign_in(validate_input(serializers.RefreshTokenSerializer, request.data)["refresh"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ForgotPasswordView(PublicView):
    @extend_schema(request=serializers.EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a reset code. The response is the same for an unknown address."""
        body = validate_input(serializers.EmailSerializer, request.data)
        passwords.request_password_reset(body["email"], get_client_ip(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetPasswordView(PublicView):
    @extend_schema(
        request=serializers.PasswordResetSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.PasswordResetSerializer, request.data)
        return Response(start_sign_in(passwords.reset_password(**body)))


class ChangePasswordView(APIView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        passwords.change_password(
            get_request_user(request),
            **validate_input(serializers.PasswordChangeSerializer, request.data),
            sign_in_id=get_request_sign_in_id(request),
            client_ip=get_client_ip(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyEmailView(APIView):
    @extend_schema(request=serializers.CodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.CodeSerializer, request.data)
        services.verify_email(get_request_user(request), body["code"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResendVerificationView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.resend_verification_code(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeleteAccountView(APIView):
    @extend_schema(request=serializers.PasswordSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.PasswordSerializer, request.data)
        services.delete_account(get_request_user(request), body["password"], get_client_ip(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(RetrieveUpdateAPIView[User]):
    serializer_class = serializers.UserSerializer
    http_method_names = ["get", "patch"]

    def get_object(self) -> User:
        return get_request_user(self.request)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        services.update_profile(self.get_object(), serializer.validated_data)
