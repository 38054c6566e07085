from django.urls import path

from milepost.geofences import views

urlpatterns = [
    path("geofences", views.GeofenceListView.as_view()),
    path("geofences/<uuid:geofence_id>", views.GeofenceView.as_view()),
]
