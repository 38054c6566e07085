from django.urls import path

from milepost.ingest import tracker_views

urlpatterns = [
    path("ingest", tracker_views.IngestView.as_view()),
]
