from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.common.serializers import validate_input
from milepost.fleets.received_invitations import (
    accept_invitation,
    decline_invitation,
    get_received_invitations,
    verify_email_by_link,
)
from milepost.fleets.selectors import list_fleets
from milepost.fleets.serializers import (
    FleetSerializer,
    InviteLinkSerializer,
    ReceivedInviteListSerializer,
)


class ReceivedInviteListView(APIView):
    @extend_schema(operation_id="me_invites_list", responses=ReceivedInviteListSerializer)
    def get(self, request: Request) -> Response:
        invitations = get_received_invitations(get_request_user(request))
        return Response(ReceivedInviteListSerializer(invitations).data)


class InviteLinkView(APIView):
    @extend_schema(request=InviteLinkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Verify the user's address with the token in an invitation mail's link."""
        body = validate_input(InviteLinkSerializer, request.data)
        verify_email_by_link(get_request_user(request), body["token"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class AcceptInviteView(APIView):
    @extend_schema(request=None, responses=FleetSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        user = get_request_user(request)
        membership = accept_invitation(user, invite_id)
        return Response(FleetSerializer(list_fleets(user).get(id=membership.fleet_id)).data)


class DeclineInviteView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, invite_id: UUID) -> Response:
        decline_invitation(get_request_user(request), invite_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
