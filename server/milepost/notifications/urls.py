from django.urls import path

from milepost.notifications import views

urlpatterns = [
    path("notification-preferences", views.PreferencesView.as_view()),
    path("push-token", views.PushTokenView.as_view()),
    path("pushes", views.PushListView.as_view()),
    path("pushes/confirm", views.PushConfirmationView.as_view()),
]
