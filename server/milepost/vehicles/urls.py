from django.urls import path

from milepost.vehicles import views
from milepost.vehicles.importing import views as import_views

IMPORTS_PATH = "fleets/<uuid:fleet_id>/vehicle-imports"

urlpatterns = [
    path("vehicles", views.VehicleListView.as_view()),
    path("vehicles/<uuid:vehicle_id>", views.VehicleView.as_view()),
    path(IMPORTS_PATH, import_views.VehicleImportListView.as_view()),
    path(f"{IMPORTS_PATH}/template", import_views.VehicleImportTemplateView.as_view()),
    path(f"{IMPORTS_PATH}/<uuid:import_id>", import_views.VehicleImportView.as_view()),
    path(
        f"{IMPORTS_PATH}/<uuid:import_id>/confirm",
        import_views.VehicleImportConfirmationView.as_view(),
    ),
]
