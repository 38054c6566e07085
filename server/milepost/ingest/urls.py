from django.urls import path

from milepost.ingest import views

urlpatterns = [
    path("fleets/<uuid:fleet_id>/ingest-key", views.IngestKeyView.as_view()),
    path("fleets/<uuid:fleet_id>/ingest-key/rotate", views.IngestKeyRotationView.as_view()),
    path("vehicles/<uuid:vehicle_id>/ingest-key", views.IngestKeyView.as_view()),
    path("vehicles/<uuid:vehicle_id>/ingest-key/rotate", views.IngestKeyRotationView.as_view()),
]
