"""Who may call each operation of openapi.yaml, and a valid request for it.

A `{name}` in a path, query or body stands for the ID of a record in the owner's fleet.
"""

from typing import NamedTuple

from django.core.files.uploadedfile import SimpleUploadedFile

from milepost.testing.factories import PASSWORD

SUCCESS = "2xx"
UPLOAD_OPERATION = "POST /fleets/{fleetId}/vehicle-imports"
IMPORT_FILE = b"name,plate,deviceId,speedLimitKmh\nVan 1,IL 1,IMPORTED,80\n"


class Access(NamedTuple):
    """The expected status for each kind of caller."""

    owner: int | str
    member: int | str
    non_member: int | str
    anonymous: int | str = 401


class Route(NamedTuple):
    access: Access
    query: dict | None = None
    body: dict | None = None


OWNERS = Access(SUCCESS, 403, 404)
MEMBERS = Access(SUCCESS, SUCCESS, 404)
# A list succeeds for any user, and holds only the rows of their own fleets.
USERS = Access(SUCCESS, SUCCESS, SUCCESS)
EVERYONE = Access(SUCCESS, SUCCESS, SUCCESS, SUCCESS)
# Only the invited address may answer, and the invitation is for someone else.
INVITEE = Access(404, 404, 404)
# An access token is no substitute for an ingest key.
KEY_HOLDERS = Access(401, 401, 401)

FLEET = {"fleetId": "{fleetId}"}
VEHICLE = {"vehicleId": "{vehicleId}"}
NAME = {"name": "Renamed"}
TIME_RANGE = {"from": "2026-03-01T00:00:00Z", "to": "2026-03-02T00:00:00Z"}
REPORT = {**FLEET, "from": "2026-03-01", "to": "2026-03-31"}
NEW_PASSWORD = "another-long-password"
NEW_FLEET = {**NAME, "timeZone": "UTC", "unit": "km"}
NEW_VEHICLE = {**FLEET, **NAME, "plate": "IL 1", "deviceId": "NEW", "speedLimitKmh": 80}
NEW_GEOFENCE = {**FLEET, **NAME, "kind": "circle", "centerLat": 52, "centerLon": 13, "radiusM": 99}
NEW_FUEL_ENTRY = {
    **VEHICLE,
    "date": "2026-03-03",
    "litres": 40,
    "cost": 60,
    "currency": "EUR",
    "odometerKm": 1500,
}

ROUTES = {
    "GET /ping": Route(EVERYONE),
    "GET /health": Route(EVERYONE),
    "POST /auth/signup": Route(EVERYONE, body={"email": "new@example.com", "password": PASSWORD}),
    "POST /auth/login": Route(EVERYONE, body={"email": "{email}", "password": PASSWORD}),
    "POST /auth/refresh": Route(EVERYONE, body={"refresh": "{refreshToken}"}),
    "POST /auth/logout": Route(EVERYONE, body={"refresh": "{refreshToken}"}),
    "POST /auth/forgot-password": Route(EVERYONE, body={"email": "{email}"}),
    "POST /auth/reset-password": Route(
        EVERYONE, body={"email": "{email}", "code": "{resetCode}", "password": NEW_PASSWORD}
    ),
    "POST /auth/change-password": Route(
        USERS, body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    ),
    "POST /auth/verify-email": Route(USERS, body={"code": "000000"}),
    "POST /auth/resend-verification": Route(USERS),
    # The owner and the non-member are each the sole owner of a fleet.
    "POST /auth/delete-account": Route(Access(409, SUCCESS, 409), body={"password": PASSWORD}),
    "GET /me": Route(USERS),
    "PATCH /me": Route(USERS, body={"displayName": "Ada"}),
    "GET /me/invites": Route(USERS),
    "POST /me/invites/verify-link": Route(Access(422, 422, 422), body={"token": "{inviteId}"}),
    "POST /me/invites/{inviteId}/accept": Route(INVITEE),
    "POST /me/invites/{inviteId}/decline": Route(INVITEE),
    "GET /tickets": Route(USERS),
    "POST /tickets": Route(USERS, body={"subject": "Help", "message": "Van 3 is silent."}),
    "GET /notification-preferences": Route(USERS),
    "PATCH /notification-preferences": Route(USERS, body={"isEmailEnabled": False}),
    "PUT /push-token": Route(USERS, body={"token": "device"}),
    "GET /pushes": Route(USERS),
    "POST /pushes/confirm": Route(USERS, body={"pushIds": []}),
    "GET /fleets": Route(USERS),
    "POST /fleets": Route(USERS, body=NEW_FLEET),
    "GET /fleets/{fleetId}": Route(MEMBERS),
    "PATCH /fleets/{fleetId}": Route(OWNERS, body=NAME),
    "DELETE /fleets/{fleetId}": Route(OWNERS),
    "GET /fleets/{fleetId}/ingest-key": Route(OWNERS),
    "POST /fleets/{fleetId}/ingest-key/rotate": Route(OWNERS),
    "POST /fleets/{fleetId}/vehicle-imports": Route(OWNERS),
    "GET /fleets/{fleetId}/vehicle-imports/template": Route(OWNERS),
    "DELETE /fleets/{fleetId}/vehicle-imports/{importId}": Route(OWNERS),
    "POST /fleets/{fleetId}/vehicle-imports/{importId}/confirm": Route(OWNERS),
    "GET /members": Route(MEMBERS, FLEET),
    "PATCH /members/{memberId}": Route(OWNERS, body={"role": "owner"}),
    "DELETE /members/{memberId}": Route(OWNERS),
    "GET /invites": Route(OWNERS, FLEET),
    "POST /invites": Route(OWNERS, body={**FLEET, "email": "new@example.com"}),
    "DELETE /invites/{inviteId}": Route(OWNERS),
    "POST /invites/{inviteId}/resend": Route(OWNERS),
    "GET /vehicles": Route(USERS, FLEET),
    "POST /vehicles": Route(OWNERS, body=NEW_VEHICLE),
    "GET /vehicles/{vehicleId}": Route(MEMBERS),
    "PATCH /vehicles/{vehicleId}": Route(OWNERS, body=NAME),
    "DELETE /vehicles/{vehicleId}": Route(OWNERS),
    "GET /vehicles/{vehicleId}/history": Route(MEMBERS, TIME_RANGE),
    "GET /vehicles/{vehicleId}/positions": Route(MEMBERS, TIME_RANGE),
    "GET /vehicles/{vehicleId}/ingest-key": Route(OWNERS),
    "POST /vehicles/{vehicleId}/ingest-key/rotate": Route(OWNERS),
    "POST /ingest": Route(KEY_HOLDERS),
    "POST /ingest/traccar": Route(KEY_HOLDERS),
    "GET /ingest/osmand/{ingestKey}": Route(KEY_HOLDERS),
    "POST /ingest/osmand/{ingestKey}": Route(KEY_HOLDERS),
    "GET /places": Route(MEMBERS, {**FLEET, "q": "Berlin"}),
    "GET /geofences": Route(USERS, FLEET),
    "POST /geofences": Route(OWNERS, body=NEW_GEOFENCE),
    "GET /geofences/{geofenceId}": Route(MEMBERS),
    "PATCH /geofences/{geofenceId}": Route(OWNERS, body=NAME),
    "DELETE /geofences/{geofenceId}": Route(OWNERS),
    "GET /alerts": Route(USERS, FLEET),
    "GET /alerts/unacknowledged": Route(USERS, FLEET),
    "POST /alerts/acknowledge-all": Route(
        MEMBERS, body={**FLEET, "createdBefore": TIME_RANGE["to"]}
    ),
    "GET /alerts/{alertId}": Route(MEMBERS),
    "POST /alerts/{alertId}/acknowledge": Route(MEMBERS),
    "GET /fuel": Route(USERS, VEHICLE),
    "POST /fuel": Route(MEMBERS, body=NEW_FUEL_ENTRY),
    "GET /fuel/{entryId}": Route(MEMBERS),
    "PATCH /fuel/{entryId}": Route(MEMBERS, body={"cost": 70}),
    "DELETE /fuel/{entryId}": Route(OWNERS),
    "GET /maintenance": Route(USERS, VEHICLE),
    "POST /maintenance": Route(OWNERS, body={**VEHICLE, "title": "Tires", "everyDays": 90}),
    "GET /maintenance/{planId}": Route(MEMBERS),
    "PATCH /maintenance/{planId}": Route(OWNERS, body={"title": "Tires"}),
    "DELETE /maintenance/{planId}": Route(OWNERS),
    "POST /maintenance/{planId}/done": Route(MEMBERS, body={"odometerKm": 9000}),
    "GET /maintenance/records": Route(USERS, VEHICLE),
    "DELETE /maintenance/records/{recordId}": Route(OWNERS),
    "GET /reports/activity": Route(MEMBERS, REPORT),
    "GET /reports/fuel": Route(MEMBERS, REPORT),
    "GET /reports/maintenance": Route(MEMBERS, REPORT),
}


def send_request(client, operation, values):
    def fill_in(fields):
        return {
            name: value.format_map(values) if isinstance(value, str) else value
            for name, value in (fields or {}).items()
        }

    route = ROUTES[operation]
    method, path = operation.format_map(values).split()
    if operation == UPLOAD_OPERATION:
        body = {"file": SimpleUploadedFile("vehicles.csv", IMPORT_FILE)}
        return client.post(path, body, format="multipart")
    if method == "GET":
        return client.get(path, fill_in(route.query))
    return getattr(client, method.lower())(path, fill_in(route.body))
