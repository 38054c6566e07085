from django.urls import path

from milepost.places import views

urlpatterns = [path("places", views.PlaceListView.as_view())]
