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
from milepost.common.serializers import validate_input
from milepost.fleets.members import change_role, remove_member
from milepost.fleets.models import Membership
from milepost.fleets.permissions import require_member, require_owner
from milepost.fleets.selectors import list_memberships
from milepost.fleets.serializers import FleetFilterSerializer, MemberSerializer


@extend_schema_view(get=extend_schema(parameters=[FleetFilterSerializer]))
class MemberListView(ListAPIView[Membership]):
    serializer_class = MemberSerializer

    def get_queryset(self) -> QuerySet[Membership]:
        filters = validate_input(FleetFilterSerializer, self.request.query_params)
        if "fleet_id" in filters:
            require_member(self.request, filters["fleet_id"])
        return list_memberships(get_request_user(self.request)).filter(**filters)


class MemberView(APIView):
    @extend_schema(request=MemberSerializer, responses=MemberSerializer)
    def patch(self, request: Request, member_id: UUID) -> Response:
        membership = get_object_or_404(Membership.objects.select_related("user"), id=member_id)
        require_owner(request, membership.fleet_id)
        fields = validate_input(MemberSerializer, request.data, partial=True)
        if "role" in fields:
            change_role(membership, fields["role"])
        return Response(MemberSerializer(membership).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Remove a member as an owner, or leave the fleet."""
        membership = get_object_or_404(Membership, id=member_id)
        if membership.user_id != get_request_user(request).id:
            require_owner(request, membership.fleet_id)
        remove_member(membership)
        return Response(status=status.HTTP_204_NO_CONTENT)
