from django.urls import path

from milepost.tracking import views

urlpatterns = [
    path("vehicles/<uuid:vehicle_id>/positions", views.PositionListView.as_view()),
]
