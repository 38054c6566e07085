from django.db import migrations

from milepost.common.policies import FLEET_MEMBER, FLEET_OWNER, VEHICLE_OWNER, protect_table

GEOFENCE_MEMBER = "geofence_id IN (SELECT id FROM geofences_geofence)"
GEOFENCE_OWNER = f"geofence_id IN (SELECT id FROM geofences_geofence WHERE {FLEET_OWNER})"


class Migration(migrations.Migration):
    dependencies = [("geofences", "0001_initial"), ("vehicles", "0002_policies")]

    operations = [
        protect_table("geofences_geofence", read=FLEET_MEMBER, write=FLEET_OWNER),
        protect_table("geofences_revision", read=FLEET_MEMBER, write=FLEET_OWNER),
        protect_table(
            "geofences_assignment",
            read=GEOFENCE_MEMBER,
            write=f"{GEOFENCE_OWNER} AND {VEHICLE_OWNER}",
        ),
    ]
