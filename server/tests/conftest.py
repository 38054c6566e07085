import pytest

from milepost.alerts.tests.factories import AlertFactory
from milepost.fleets.invitations import create_invitation
from milepost.fuel.tests.factories import FuelEntryFactory
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.maintenance.tests.factories import MaintenancePlanFactory, ServiceRecordFactory
from milepost.testing.factories import MembershipFactory
from tests.route_table import UPLOAD_OPERATION, send_request


@pytest.fixture
def record_ids(fleet, vehicle, owner, owner_client, settings, tmp_path):
    """One record of each kind in the owner's fleet, by the name of its parameter."""
    settings.MEDIA_ROOT = tmp_path
    plan = MaintenancePlanFactory(vehicle=vehicle)
    invitation = create_invitation(owner, fleet_id=fleet.id, email="ada@example.com", role="member")
    upload = send_request(owner_client, UPLOAD_OPERATION, {"fleetId": fleet.id})
    return {
        "fleetId": fleet.id,
        "vehicleId": vehicle.id,
        "memberId": MembershipFactory(fleet=fleet, role="member").id,
        "inviteId": invitation.id,
        "importId": upload.json()["id"],
        "geofenceId": GeofenceFactory(fleet=fleet).id,
        "alertId": AlertFactory(vehicle=vehicle).id,
        "entryId": FuelEntryFactory(vehicle=vehicle, odometer_km=1000).id,
        "planId": plan.id,
        "recordId": ServiceRecordFactory(plan=plan).id,
    }
