from django.urls import path

from milepost.operations import views

urlpatterns = [
    path("ping", views.PingView.as_view()),
    path("health", views.HealthView.as_view()),
]
