from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_sign_in_id, get_request_user
from milepost.common.serializers import validate_input
from milepost.notifications.messages import PushMessageList
from milepost.notifications.pushes import confirm_pushes, list_unconfirmed_messages
from milepost.notifications.recipients import get_preferences
from milepost.notifications.serializers import (
    NotificationPreferencesSerializer,
    PushConfirmationSerializer,
    PushTokenSerializer,
)
from milepost.notifications.services import register_push_token, update_preferences


class PreferencesView(APIView):
    @extend_schema(responses=NotificationPreferencesSerializer)
    def get(self, request: Request) -> Response:
        preferences = get_preferences(get_request_user(request))
        return Response(NotificationPreferencesSerializer(preferences).data)

    @extend_schema(
        request=NotificationPreferencesSerializer, responses=NotificationPreferencesSerializer
    )
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        fields = validate_input(
            NotificationPreferencesSerializer,
            request.data,
            instance=get_preferences(user),
            partial=True,
        )
        return Response(NotificationPreferencesSerializer(update_preferences(user, fields)).data)


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Store the push address of this sign-in's device."""
        token = validate_input(PushTokenSerializer, request.data)["token"]
        register_push_token(get_request_sign_in_id(request), token)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushListView(APIView):
    @extend_schema(operation_id="pushes_list", responses=PushMessageList)
    def get(self, request: Request) -> Response:
        """List the user's unconfirmed pushes of the last 10 minutes, oldest first."""
        messages = list_unconfirmed_messages(get_request_user(request))
        return Response(PushMessageList(results=messages, next=None))


class PushConfirmationView(APIView):
    @extend_schema(request=PushConfirmationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report that an app in the foreground showed these pushes, so that they are not mailed."""
        push_ids = validate_input(PushConfirmationSerializer, request.data)["push_ids"]
        confirm_pushes(get_request_user(request), push_ids)
        return Response(status=status.HTTP_204_NO_CONTENT)
