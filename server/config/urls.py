from django.urls import include, path

urlpatterns = [
    path("", include("milepost.ingest.tracker_urls")),
    path("", include("milepost.operations.urls")),
    path("", include("milepost.operations.web_urls")),
    path("", include("milepost.accounts.urls")),
    path("", include("milepost.fleets.urls")),
    path("", include("milepost.vehicles.urls")),
    path("", include("milepost.ingest.urls")),
    path("", include("milepost.tracking.urls")),
    path("", include("milepost.history.urls")),
    path("", include("milepost.places.urls")),
    path("", include("milepost.geofences.urls")),
    path("", include("milepost.alerts.urls")),
    path("", include("milepost.notifications.urls")),
    path("", include("milepost.maintenance.urls")),
    path("", include("milepost.fuel.urls")),
    path("", include("milepost.reports.urls")),
    path("", include("milepost.support.urls")),
]

handler400 = "milepost.common.error_responses.render_bad_request"
handler404 = "milepost.common.error_responses.render_not_found"
handler500 = "milepost.common.error_responses.render_server_error"
