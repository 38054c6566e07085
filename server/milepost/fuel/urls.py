from django.urls import path

from milepost.fuel import views

urlpatterns = [
    path("fuel", views.FuelEntryListView.as_view()),
    path("fuel/<uuid:entry_id>", views.FuelEntryView.as_view()),
]
