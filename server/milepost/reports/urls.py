from django.urls import path

from milepost.reports import views

urlpatterns = [
    path("reports/activity", views.ActivityReportView.as_view()),
    path("reports/fuel", views.FuelReportView.as_view()),
    path("reports/maintenance", views.MaintenanceReportView.as_view()),
]
