from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import RetrieveUpdateAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from milepost.accounts.authentication import get_request_user
from milepost.accounts.models import User
from milepost.accounts.serializers import (
    CredentialsSerializer,
    RefreshTokenSerializer,
    SignUpSerializer,
    TokenPairSerializer,
    UserSerializer,
)
from milepost.accounts.services import authenticate_user, create_account
from milepost.accounts.sign_ins import end_sign_in, rotate_tokens, start_sign_in
from milepost.common.serializers import validate_input
from milepost.common.views import PublicView


class SignUpView(PublicView):
    @extend_schema(request=SignUpSerializer, responses={201: TokenPairSerializer})
    def post(self, request: Request) -> Response:
        user = create_account(**validate_input(SignUpSerializer, request.data))
        return Response(start_sign_in(user), status=status.HTTP_201_CREATED)


class LoginView(PublicView):
    @extend_schema(request=CredentialsSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        user = authenticate_user(**validate_input(CredentialsSerializer, request.data))
        return Response(start_sign_in(user))


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(RefreshTokenSerializer, request.data)
        return Response(rotate_tokens(body["refresh"]))


class LogoutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sign_in(validate_input(RefreshTokenSerializer, request.data)["refresh"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(RetrieveUpdateAPIView[User]):
    serializer_class = UserSerializer
    http_method_names = ["get", "patch"]

    def get_object(self) -> User:
        return get_request_user(self.request)
