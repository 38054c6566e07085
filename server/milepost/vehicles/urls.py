from django.urls import path

from milepost.vehicles import views

urlpatterns = [
    path("vehicles", views.VehicleListView.as_view()),
    path("vehicles/<uuid:vehicle_id>", views.VehicleView.as_view()),
]
