from django.urls import path

from milepost.maintenance import views

urlpatterns = [
    path("maintenance", views.PlanListView.as_view()),
    path("maintenance/records", views.ServiceRecordListView.as_view()),
    path("maintenance/records/<uuid:record_id>", views.ServiceRecordView.as_view()),
    path("maintenance/<uuid:plan_id>", views.PlanView.as_view()),
    path("maintenance/<uuid:plan_id>/done", views.PlanDoneView.as_view()),
]
