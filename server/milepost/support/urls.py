from django.urls import path

from milepost.support import views
from milepost.support.admin import support_admin_site
from milepost.support.middleware import ADMIN_PATH

urlpatterns = [
    path("tickets", views.TicketListView.as_view()),
    path(ADMIN_PATH, support_admin_site.urls),
]
