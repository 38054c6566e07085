from django.urls import path

from milepost.alerts import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("alerts/unacknowledged", views.UnacknowledgedAlertsView.as_view()),
    path("alerts/acknowledge-all", views.AcknowledgeAllView.as_view()),
    path("alerts/<uuid:alert_id>", views.AlertView.as_view()),
    path("alerts/<uuid:alert_id>/acknowledge", views.AcknowledgeView.as_view()),
]
