from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.common.row_security import bypass_row_security
from milepost.common.serializers import validate_input
from milepost.fleets.invitations import create_invitation, delete_invitations, send_invitation
from milepost.fleets.models import Invitation
from milepost.fleets.permissions import require_owner
from milepost.fleets.selectors import lock_fleet
from milepost.fleets.serializers import FleetFilterSerializer, InviteSerializer, NewInviteSerializer


def lock_owned_invitation(request: Request, invitation_id: UUID) -> Invitation:
    # The policy hides the row from a member, who must get a 403 and not a 404.
    with bypass_row_security():
        fleet_id = get_object_or_404(Invitation, id=invitation_id).fleet_id
    require_owner(request, fleet_id)
    return get_object_or_404(lock_fleet(fleet_id).invitations, id=invitation_id)


@extend_schema_view(get=extend_schema(parameters=[FleetFilterSerializer]))
class InviteListView(ListAPIView[Invitation]):
    serializer_class = InviteSerializer

    def get_queryset(self) -> QuerySet[Invitation]:
        filters = validate_input(FleetFilterSerializer, self.request.query_params)
        if "fleet_id" in filters:
            require_owner(self.request, filters["fleet_id"])
        # Row-level security shows only the invitations of the fleets that the user owns.
        return Invitation.objects.filter(**filters)

    @extend_schema(request=NewInviteSerializer, responses={201: InviteSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(NewInviteSerializer, request.data)
        require_owner(request, fields["fleet_id"])
        invitation = create_invitation(get_request_user(request), **fields)
        return Response(InviteSerializer(invitation).data, status=status.HTTP_201_CREATED)


class InviteView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, invite_id: UUID) -> Response:
        delete_invitations([lock_owned_invitation(request, invite_id)])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResendInviteView(APIView):
    @extend_schema(request=None, responses=InviteSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        invitation = lock_owned_invitation(request, invite_id)
        send_invitation(invitation, get_request_user(request))
        return Response(InviteSerializer(invitation).data)
