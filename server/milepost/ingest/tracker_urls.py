from django.urls import path

from milepost.ingest import tracker_views

urlpatterns = [
    path("ingest", tracker_views.IngestView.as_view()),
    path("ingest/osmand/<str:ingest_key>", tracker_views.OsmAndView.as_view()),
    path("ingest/traccar", tracker_views.TraccarView.as_view()),
]
