"""An admin site that exposes tickets only. Any staff account may use it."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseRedirect

from milepost.accounts.rate_limits import (
    RateLimitExceeded,
    get_client_ip,
    limit_password_failures,
)
from milepost.mail.content import build_app_url
from milepost.support.models import Ticket, TicketStatus
from milepost.support.services import set_ticket_status


class ThrottledLoginForm(AdminAuthenticationForm):
    """A refused form is a 200, so the request's transaction commits the counted failure."""

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        email = self.cleaned_data.get("username", "")
        try:
            with limit_password_failures(email, get_client_ip(self.request)):
                return super().clean()
        except RateLimitExceeded as error:
            raise ValidationError(str(error.detail)) from error


class SupportAdminSite(admin.AdminSite):
    site_header = site_title = "Milepost support"
    index_title = "Tickets"
    site_url = None
    login_form = ThrottledLoginForm

    def password_change(self, request: HttpRequest, extra_context: Any = None) -> Any:
        """Django's form is not throttled, and would leave the user's other sign-ins valid."""
        return HttpResponseRedirect(build_app_url("forgot-password"))


support_admin_site = SupportAdminSite(name="support_admin")


@admin.register(Ticket, site=support_admin_site)
class TicketAdmin(admin.ModelAdmin[Ticket]):
    list_display = ["number", "subject", "user", "status", "delivery_status", "created_at"]
    list_display_links = ["number", "subject"]
    list_filter = ["status", "delivery_status"]
    # The subject is encrypted, so the database can neither sort nor search it.
    sortable_by = ["number", "user", "status", "created_at"]
    search_fields = ["=number", "user__email"]
    readonly_fields = ["number", "user", "created_at", "subject", "message", "delivery_status"]
    fields = [*readonly_fields, "status"]
    actions = ["close_tickets"]

    @admin.action(description="Close selected tickets")
    def close_tickets(self, request: HttpRequest, tickets: QuerySet[Ticket]) -> None:
        set_ticket_status(tickets, TicketStatus.CLOSED)

    def save_model(self, request: HttpRequest, obj: Ticket, form: Any, change: bool) -> None:
        set_ticket_status(Ticket.objects.filter(number=obj.number), TicketStatus(obj.status))

    def has_module_permission(self, request: HttpRequest) -> bool:
        return request.user.is_staff

    def has_change_permission(self, request: HttpRequest, obj: Ticket | None = None) -> bool:
        return request.user.is_staff

    def has_view_permission(self, request: HttpRequest, obj: Ticket | None = None) -> bool:
        return request.user.is_staff

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Ticket | None = None) -> bool:
        return False
