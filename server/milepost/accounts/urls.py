from django.urls import path

from milepost.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
