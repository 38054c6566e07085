from django.urls import path

from milepost.fleets.views import fleets, invites, members, received_invites

urlpatterns = [
    path("fleets", fleets.FleetListView.as_view()),
    path("fleets/<uuid:fleet_id>", fleets.FleetView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/<uuid:member_id>", members.MemberView.as_view()),
    path("invites", invites.InviteListView.as_view()),
    path("invites/<uuid:invite_id>", invites.InviteView.as_view()),
    path("invites/<uuid:invite_id>/resend", invites.ResendInviteView.as_view()),
    path("me/invites", received_invites.ReceivedInviteListView.as_view()),
    path("me/invites/verify-link", received_invites.InviteLinkView.as_view()),
    path("me/invites/<uuid:invite_id>/accept", received_invites.AcceptInviteView.as_view()),
    path("me/invites/<uuid:invite_id>/decline", received_invites.DeclineInviteView.as_view()),
]
