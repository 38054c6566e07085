from django.urls import path

from milepost.history import views

urlpatterns = [
    path("vehicles/<uuid:vehicle_id>/history", views.HistoryView.as_view()),
]
