from django.urls import path

from milepost.fleets import views

urlpatterns = [
    path("fleets", views.FleetListView.as_view()),
]
