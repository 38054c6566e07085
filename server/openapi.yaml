openapi: 3.1.0
info:
  title: Milepost API
  version: 1.0.0
paths:
  /alerts:
    get:
      operationId: alertsList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: isAcknowledged
        schema:
          type:
          - boolean
          - 'null'
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: type
        schema:
          enum:
          - overspeed
          - unauthorized_use
          - maintenance_due
          - geofence_enter
          - geofence_exit
          - device_offline
          type: string
          x-spec-enum-id: a20e3be53261bf1e
          minLength: 1
        description: |-
          * `overspeed` - Overspeed
          * `unauthorized_use` - Unauthorized Use
          * `maintenance_due` - Maintenance Due
          * `geofence_enter` - Geofence Enter
          * `geofence_exit` - Geofence Exit
          * `device_offline` - Device Offline
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{alertId}:
    get:
      operationId: alertsRetrieve
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{alertId}/acknowledge:
    post:
      operationId: alertsAcknowledgeCreate
      description: Acknowledge the alert. If someone already has, the response names
        them.
      parameters:
      - in: path
        name: alertId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/acknowledge-all:
    post:
      operationId: alertsAcknowledgeAllCreate
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgeAllRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcknowledgedAlerts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/unacknowledged:
    get:
      operationId: alertsUnacknowledgedRetrieve
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          enum:
          - overspeed
          - unauthorized_use
          - maintenance_due
          - geofence_enter
          - geofence_exit
          - device_offline
          type: string
          x-spec-enum-id: a20e3be53261bf1e
          minLength: 1
        description: |-
          * `overspeed` - Overspeed
          * `unauthorized_use` - Unauthorized Use
          * `maintenance_due` - Maintenance Due
          * `geofence_enter` - Geofence Enter
          * `geofence_exit` - Geofence Exit
          * `device_offline` - Device Offline
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnacknowledgedAlerts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/change-password:
    post:
      operationId: authChangePasswordCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/delete-account:
    post:
      operationId: authDeleteAccountCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/forgot-password:
    post:
      operationId: authForgotPasswordCreate
      description: Mail a reset code. The response is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/login:
    post:
      operationId: authLoginCreate
      description: A route that takes no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      description: A route that takes no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      description: A route that takes no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/resend-verification:
    post:
      operationId: authResendVerificationCreate
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/reset-password:
    post:
      operationId: authResetPasswordCreate
      description: A route that takes no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/signup:
    post:
      operationId: authSignupCreate
      description: A route that takes no access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify-email:
    post:
      operationId: authVerifyEmailCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets:
    get:
      operationId: fleetsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFleetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: fleetsCreate
      tags:
      - fleets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FleetRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fleet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}:
    get:
      operationId: fleetsRetrieve
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fleet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: fleetsPartialUpdate
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFleetRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fleet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: fleetsDestroy
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/ingest-key:
    get:
      operationId: fleetsIngestKeyRetrieve
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/ingest-key/rotate:
    post:
      operationId: fleetsIngestKeyRotateCreate
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/vehicle-imports:
    post:
      operationId: fleetsVehicleImportsCreate
      description: Previews a CSV file of at most 5,000 vehicles and 2 MB. Creates
        no vehicle.
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/VehicleImportUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleImportPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/vehicle-imports/{importId}:
    delete:
      operationId: fleetsVehicleImportsDestroy
      description: Discards a previewed file.
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/vehicle-imports/{importId}/confirm:
    post:
      operationId: fleetsVehicleImportsConfirmCreate
      description: Creates every vehicle of a previewed file, or none.
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fleets/{fleetId}/vehicle-imports/template:
    get:
      operationId: fleetsVehicleImportsTemplateRetrieve
      parameters:
      - in: path
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fuel:
    get:
      operationId: fuelList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - fuel
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelEntryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: fuelCreate
      tags:
      - fuel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFuelEntryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelEntry'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /fuel/{entryId}:
    get:
      operationId: fuelRetrieve
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fuel
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: fuelPartialUpdate
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fuel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFuelEntryValuesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: fuelDestroy
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fuel
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /geofences:
    get:
      operationId: geofencesList
      description: List the geofences by name, in one page.
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - geofences
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeofenceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: geofencesCreate
      tags:
      - geofences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewGeofenceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /geofences/{geofenceId}:
    get:
      operationId: geofencesRetrieve
      parameters:
      - in: path
        name: geofenceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - geofences
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: geofencesPartialUpdate
      parameters:
      - in: path
        name: geofenceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - geofences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGeofenceSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: geofencesDestroy
      parameters:
      - in: path
        name: geofenceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - geofences
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: healthRetrieve
      description: A route that takes no access token.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ingest:
    post:
      operationId: ingestCreate
      description: Takes one fix, or an array of up to 1,000, and answers after the
        commit. A single rejected fix is a 422. In an array it is listed in `rejections`.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              oneOf:
              - title: TrackerFix
                description: A fix in Milepost's JSON format. A `ts` without an offset
                  is UTC.
                type: object
                properties:
                  deviceId:
                    type: string
                    pattern: ^[A-Za-z0-9._:-]{1,64}$
                  ts:
                    type: string
                  lat:
                    type: number
                  lon:
                    type: number
                  speedKmh:
                    anyOf:
                    - type: number
                      minimum: 0
                      maximum: 10000
                    - type: 'null'
                    default: null
                  heading:
                    anyOf:
                    - type: number
                      minimum: 0
                      maximum: 360
                    - type: 'null'
                    default: null
                  ignition:
                    anyOf:
                    - type: boolean
                    - type: 'null'
                    default: null
                  odometerKm:
                    anyOf:
                    - type: number
                      minimum: 0
                      maximum: 10000000
                    - type: 'null'
                    default: null
                required:
                - deviceId
                - ts
                - lat
                - lon
              - type: array
                items:
                  title: TrackerFix
                  description: A fix in Milepost's JSON format. A `ts` without an
                    offset is UTC.
                  type: object
                  properties:
                    deviceId:
                      type: string
                      pattern: ^[A-Za-z0-9._:-]{1,64}$
                    ts:
                      type: string
                    lat:
                      type: number
                    lon:
                      type: number
                    speedKmh:
                      anyOf:
                      - type: number
                        minimum: 0
                        maximum: 10000
                      - type: 'null'
                      default: null
                    heading:
                      anyOf:
                      - type: number
                        minimum: 0
                        maximum: 360
                      - type: 'null'
                      default: null
                    ignition:
                      anyOf:
                      - type: boolean
                      - type: 'null'
                      default: null
                    odometerKm:
                      anyOf:
                      - type: number
                        minimum: 0
                        maximum: 10000000
                      - type: 'null'
                      default: null
                  required:
                  - deviceId
                  - ts
                  - lat
                  - lon
                maxItems: 1000
      security:
      - ingestKeyBearer: []
      - ingestKeyQuery: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ingest/osmand/{ingestKey}:
    get:
      operationId: ingestOsmandRetrieve
      description: The OsmAnd protocol. A rejected message also gets 200, because
        the sender retries any other status and blocks its queue.
      parameters:
      - in: query
        name: bearing
        schema:
          type: number
      - in: query
        name: deviceid
        schema:
          type: string
          description: An alias of `id`.
      - in: query
        name: heading
        schema:
          type: number
          description: An alias of `bearing`.
      - in: query
        name: id
        schema:
          type: string
          description: The vehicle's device ID.
      - in: query
        name: ignition
        schema:
          type: boolean
      - in: path
        name: ingestKey
        schema:
          type: string
        required: true
      - in: query
        name: lat
        schema:
          type: number
      - in: query
        name: location
        schema:
          type: string
          description: '`lat,lon`, in place of both.'
      - in: query
        name: lon
        schema:
          type: number
      - in: query
        name: odometer
        schema:
          type: number
          description: In metres.
      - in: query
        name: speed
        schema:
          type: number
      - in: query
        name: speedUnit
        schema:
          type: string
          enum:
          - kn
          - mps
          - kmh
          - mph
          default: kn
      - in: query
        name: timestamp
        schema:
          type: string
          description: Epoch seconds or milliseconds, or ISO 8601. The default is
            now.
      - in: query
        name: valid
        schema:
          type: boolean
          description: False makes the message a heartbeat.
      tags:
      - ingest
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: ingestOsmandCreate
      description: The OsmAnd protocol. A rejected message also gets 200, because
        the sender retries any other status and blocks its queue.
      parameters:
      - in: query
        name: bearing
        schema:
          type: number
      - in: query
        name: deviceid
        schema:
          type: string
          description: An alias of `id`.
      - in: query
        name: heading
        schema:
          type: number
          description: An alias of `bearing`.
      - in: query
        name: id
        schema:
          type: string
          description: The vehicle's device ID.
      - in: query
        name: ignition
        schema:
          type: boolean
      - in: path
        name: ingestKey
        schema:
          type: string
        required: true
      - in: query
        name: lat
        schema:
          type: number
      - in: query
        name: location
        schema:
          type: string
          description: '`lat,lon`, in place of both.'
      - in: query
        name: lon
        schema:
          type: number
      - in: query
        name: odometer
        schema:
          type: number
          description: In metres.
      - in: query
        name: speed
        schema:
          type: number
      - in: query
        name: speedUnit
        schema:
          type: string
          enum:
          - kn
          - mps
          - kmh
          - mph
          default: kn
      - in: query
        name: timestamp
        schema:
          type: string
          description: Epoch seconds or milliseconds, or ISO 8601. The default is
            now.
      - in: query
        name: valid
        schema:
          type: boolean
          description: False makes the message a heartbeat.
      tags:
      - ingest
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                id:
                  type: string
                  description: The vehicle's device ID.
                deviceid:
                  type: string
                  description: An alias of `id`.
                lat:
                  type: number
                lon:
                  type: number
                location:
                  type: string
                  description: '`lat,lon`, in place of both.'
                timestamp:
                  type: string
                  description: Epoch seconds or milliseconds, or ISO 8601. The default
                    is now.
                speed:
                  type: number
                speedUnit:
                  type: string
                  enum:
                  - kn
                  - mps
                  - kmh
                  - mph
                  default: kn
                bearing:
                  type: number
                heading:
                  type: number
                  description: An alias of `bearing`.
                ignition:
                  type: boolean
                odometer:
                  type: number
                  description: In metres.
                valid:
                  type: boolean
                  description: False makes the message a heartbeat.
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneMessageRequest'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ingest/traccar:
    post:
      operationId: ingestTraccarCreate
      description: Traccar's JSON position forwarding. A rejected message also gets
        200, because the sender retries any other status and blocks its queue.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TraccarMessageRequest'
        required: true
      security:
      - ingestKeyBearer: []
      - ingestKeyQuery: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites:
    get:
      operationId: invitesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      tags:
      - invites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInviteList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: invitesCreate
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInviteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/{inviteId}:
    delete:
      operationId: invitesDestroy
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /invites/{inviteId}/resend:
    post:
      operationId: invitesResendCreate
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /maintenance:
    get:
      operationId: maintenanceList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - maintenance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlanList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: maintenanceCreate
      tags:
      - maintenance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /maintenance/{planId}:
    get:
      operationId: maintenanceRetrieve
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: maintenancePartialUpdate
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlanSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: maintenanceDestroy
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /maintenance/{planId}/done:
    post:
      operationId: maintenanceDoneCreate
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewServiceRecordRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceRecord'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /maintenance/records:
    get:
      operationId: maintenanceRecordsRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: vehicleId
        schema:
          type: string
          format: uuid
      tags:
      - maintenance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceRecordList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /maintenance/records/{recordId}:
    delete:
      operationId: maintenanceRecordsDestroy
      parameters:
      - in: path
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/invites:
    get:
      operationId: meInvitesList
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInviteList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/invites/{inviteId}/accept:
    post:
      operationId: meInvitesAcceptCreate
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fleet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/invites/{inviteId}/decline:
    post:
      operationId: meInvitesDeclineCreate
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/invites/verify-link:
    post:
      operationId: meInvitesVerifyLinkCreate
      description: Verify the user's address with the token in an invitation mail's
        link.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members:
    get:
      operationId: membersList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{memberId}:
    patch:
      operationId: membersPartialUpdate
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: membersDestroy
      description: Remove a member as an owner, or leave the fleet.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notification-preferences:
    get:
      operationId: notificationPreferencesRetrieve
      tags:
      - notification-preferences
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: notificationPreferencesPartialUpdate
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ping:
    get:
      operationId: pingRetrieve
      description: A route that takes no access token.
      tags:
      - ping
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /places:
    get:
      operationId: placesList
      description: 'Search towns and addresses, nearest to the fleet (default: the
        user''s oldest) first.'
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      - in: query
        name: q
        schema:
          type: string
          minLength: 2
          maxLength: 200
        required: true
      tags:
      - places
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /push-token:
    put:
      operationId: pushTokenUpdate
      description: Store the push address of this sign-in's device.
      tags:
      - push-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pushes:
    get:
      operationId: pushesList
      description: List the user's unconfirmed pushes of the last 10 minutes, oldest
        first.
      tags:
      - pushes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pushes/confirm:
    post:
      operationId: pushesConfirmCreate
      description: Report that an app in the foreground showed these pushes, so that
        they are not mailed.
      tags:
      - pushes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushConfirmationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/activity:
    get:
      operationId: reportsActivityRetrieve
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: format
        schema:
          enum:
          - json
          - csv
          type: string
          x-spec-enum-id: 2d1a7513ddee4786
          default: json
          minLength: 1
        description: |-
          * `json` - json
          * `csv` - csv
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: vehicleIds
        schema:
          type: string
          minLength: 1
        description: At most 100, comma-separated. Absent for all.
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityReport'
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/fuel:
    get:
      operationId: reportsFuelRetrieve
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: format
        schema:
          enum:
          - json
          - csv
          type: string
          x-spec-enum-id: 2d1a7513ddee4786
          default: json
          minLength: 1
        description: |-
          * `json` - json
          * `csv` - csv
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: vehicleIds
        schema:
          type: string
          minLength: 1
        description: At most 100, comma-separated. Absent for all.
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelReport'
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/maintenance:
    get:
      operationId: reportsMaintenanceRetrieve
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: format
        schema:
          enum:
          - json
          - csv
          type: string
          x-spec-enum-id: 2d1a7513ddee4786
          default: json
          minLength: 1
        description: |-
          * `json` - json
          * `csv` - csv
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive, in the fleet's time zone.
        required: true
      - in: query
        name: vehicleIds
        schema:
          type: string
          minLength: 1
        description: At most 100, comma-separated. Absent for all.
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceReport'
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tickets:
    get:
      operationId: ticketsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: ticketsCreate
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles:
    get:
      operationId: vehiclesList
      parameters:
      - in: query
        name: fleetId
        schema:
          type: string
          format: uuid
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: vehiclesCreate
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVehicleRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/{vehicleId}:
    get:
      operationId: vehiclesRetrieve
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: vehiclesPartialUpdate
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVehicleSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: vehiclesDestroy
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/{vehicleId}/history:
    get:
      operationId: vehiclesHistoryRetrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/History'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/{vehicleId}/ingest-key:
    get:
      operationId: vehiclesIngestKeyRetrieve
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/{vehicleId}/ingest-key/rotate:
    post:
      operationId: vehiclesIngestKeyRotateCreate
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/{vehicleId}/positions:
    get:
      operationId: vehiclesPositionsRetrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PositionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AcknowledgeAllRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        fleetId:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        type:
          enum:
          - overspeed
          - unauthorized_use
          - maintenance_due
          - geofence_enter
          - geofence_exit
          - device_offline
          type: string
          description: |-
            * `overspeed` - Overspeed
            * `unauthorized_use` - Unauthorized Use
            * `maintenance_due` - Maintenance Due
            * `geofence_enter` - Geofence Enter
            * `geofence_exit` - Geofence Exit
            * `device_offline` - Device Offline
          x-spec-enum-id: a20e3be53261bf1e
        createdBefore:
          type: string
          format: date-time
          description: Alerts stored after this time stay unacknowledged.
      required:
      - createdBefore
      - fleetId
    AcknowledgedAlerts:
      title: AcknowledgedAlerts
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    ActivityPoint:
      title: ActivityPoint
      type: object
      properties:
        distanceKm:
          type: number
        tripCount:
          type: integer
        drivingSeconds:
          type: integer
        idleSeconds:
          type: integer
        stopCount:
          type: integer
        maxSpeedKmh:
          type: number
        alertCount:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - distanceKm
      - tripCount
      - drivingSeconds
      - idleSeconds
      - stopCount
      - maxSpeedKmh
      - alertCount
      - startDate
      - endDate
    ActivityReport:
      title: ActivityReport
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ActivityRow'
        totals:
          $ref: '#/components/schemas/ActivityTotals'
        previousTotals:
          $ref: '#/components/schemas/ActivityTotals'
        seriesInterval:
          enum:
          - day
          - month
          - week
        series:
          type: array
          items:
            $ref: '#/components/schemas/ActivityPoint'
      required:
      - rows
      - totals
      - previousTotals
      - seriesInterval
      - series
    ActivityRow:
      title: ActivityRow
      type: object
      properties:
        distanceKm:
          type: number
        tripCount:
          type: integer
        drivingSeconds:
          type: integer
        idleSeconds:
          type: integer
        stopCount:
          type: integer
        maxSpeedKmh:
          type: number
        alertCount:
          type: integer
        vehicleId:
          type: string
          format: uuid
        vehicleName:
          type: string
        plate:
          type: string
      required:
      - distanceKm
      - tripCount
      - drivingSeconds
      - idleSeconds
      - stopCount
      - maxSpeedKmh
      - alertCount
      - vehicleId
      - vehicleName
      - plate
    ActivityTotals:
      title: ActivityTotals
      type: object
      properties:
        distanceKm:
          type: number
        tripCount:
          type: integer
        drivingSeconds:
          type: integer
        idleSeconds:
          type: integer
        stopCount:
          type: integer
        maxSpeedKmh:
          type: number
        alertCount:
          type: integer
      required:
      - distanceKm
      - tripCount
      - drivingSeconds
      - idleSeconds
      - stopCount
      - maxSpeedKmh
      - alertCount
    Alert:
      title: Alert
      description: '`message` is in the reader''s units. `value` is an overspeed''s
        peak in km/h.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        fleetId:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        vehicleName:
          type: string
        type:
          enum:
          - device_offline
          - geofence_enter
          - geofence_exit
          - maintenance_due
          - overspeed
          - unauthorized_use
        ts:
          type: string
        lat:
          anyOf:
          - type: number
          - type: 'null'
        lon:
          anyOf:
          - type: number
          - type: 'null'
        address:
          anyOf:
          - type: string
          - type: 'null'
        value:
          anyOf:
          - type: number
          - type: 'null'
        message:
          type: string
        speedLimitKmh:
          anyOf:
          - type: number
          - type: 'null'
        allowedSchedule:
          anyOf:
          - $ref: '#/components/schemas/Schedule'
          - type: 'null'
        trigger:
          anyOf:
          - enum:
            - ignition
            - movement
          - type: 'null'
        geofenceId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        geofenceName:
          anyOf:
          - type: string
          - type: 'null'
        maintenance:
          anyOf:
          - $ref: '#/components/schemas/AlertMaintenance'
          - type: 'null'
        resolvedAt:
          anyOf:
          - type: string
          - type: 'null'
        acknowledgedAt:
          anyOf:
          - type: string
          - type: 'null'
        acknowledgedBy:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        acknowledgedByName:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - fleetId
      - vehicleId
      - vehicleName
      - type
      - ts
      - lat
      - lon
      - address
      - value
      - message
      - speedLimitKmh
      - allowedSchedule
      - trigger
      - geofenceId
      - geofenceName
      - maintenance
      - resolvedAt
      - acknowledgedAt
      - acknowledgedBy
      - acknowledgedByName
    AlertList:
      title: AlertList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    AlertMaintenance:
      title: AlertMaintenance
      description: The plan at the time of the alert. A remainder is negative once
        it has passed.
      type: object
      properties:
        title:
          type: string
        status:
          enum:
          - due_soon
          - overdue
        remainingKm:
          anyOf:
          - type: number
          - type: 'null'
        remainingDays:
          anyOf:
          - type: integer
          - type: 'null'
      required:
      - title
      - status
      - remainingKm
      - remainingDays
    AllowedScheduleRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        start:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        endsNextDay:
          type: boolean
      required:
      - days
      - end
      - start
    ApiError:
      title: ApiError
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    CodeRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
      - code
    CredentialsRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    CurrentPause:
      title: CurrentPause
      description: The pause that the vehicle has not left yet. It becomes a stop
        on departure.
      type: object
      properties:
        startTs:
          type: string
        state:
          enum:
          - idle
          - parked
        lat:
          type: number
        lon:
          type: number
        address:
          type: string
      required:
      - startTs
      - state
      - lat
      - lon
      - address
    EmailRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Fleet:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        timeZone:
          type: string
          maxLength: 64
        unit:
          enum:
          - km
          - mi
          type: string
          description: |-
            * `km` - Km
            * `mi` - Mile
          x-spec-enum-id: cfe912b5d3f1186b
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - name
      - ownerId
      - role
      - timeZone
      - unit
    FleetRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        unit:
          enum:
          - km
          - mi
          type: string
          description: |-
            * `km` - Km
            * `mi` - Mile
          x-spec-enum-id: cfe912b5d3f1186b
      required:
      - name
      - timeZone
      - unit
    FuelCost:
      title: FuelCost
      description: '`costPerKm` covers the intervals between full tanks only.'
      type: object
      properties:
        currency:
          type: string
        cost:
          type: number
        costPerKm:
          anyOf:
          - type: number
          - type: 'null'
      required:
      - currency
      - cost
      - costPerKm
    FuelEntry:
      title: FuelEntry
      description: For an electric vehicle, `litres` holds kWh. `distanceKm` is since
        the last full tank.
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        litres:
          type: number
        cost:
          type: number
        currency:
          type: string
        odometerKm:
          type: number
        isFullTank:
          type: boolean
        hasMissedFill:
          type: boolean
        distanceKm:
          anyOf:
          - type: number
          - type: 'null'
        litresPer100Km:
          anyOf:
          - type: number
          - type: 'null'
      required:
      - id
      - vehicleId
      - date
      - litres
      - cost
      - currency
      - odometerKm
      - isFullTank
      - hasMissedFill
      - distanceKm
      - litresPer100Km
    FuelEntryList:
      title: FuelEntryList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FuelEntry'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    FuelPoint:
      title: FuelPoint
      type: object
      properties:
        fillCount:
          type: integer
        distanceKm:
          type: number
        litres:
          type: number
        litresPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        kwh:
          type: number
        kwhPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        costs:
          type: array
          items:
            $ref: '#/components/schemas/FuelCost'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - fillCount
      - distanceKm
      - litres
      - litresPer100Km
      - kwh
      - kwhPer100Km
      - costs
      - startDate
      - endDate
    FuelReport:
      title: FuelReport
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/FuelRow'
        totals:
          $ref: '#/components/schemas/FuelTotals'
        previousTotals:
          $ref: '#/components/schemas/FuelTotals'
        seriesInterval:
          enum:
          - day
          - month
          - week
        series:
          type: array
          items:
            $ref: '#/components/schemas/FuelPoint'
      required:
      - rows
      - totals
      - previousTotals
      - seriesInterval
      - series
    FuelRow:
      title: FuelRow
      type: object
      properties:
        fillCount:
          type: integer
        distanceKm:
          type: number
        litres:
          type: number
        litresPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        kwh:
          type: number
        kwhPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        costs:
          type: array
          items:
            $ref: '#/components/schemas/FuelCost'
        vehicleId:
          type: string
          format: uuid
        vehicleName:
          type: string
        plate:
          type: string
        isElectric:
          type: boolean
      required:
      - fillCount
      - distanceKm
      - litres
      - litresPer100Km
      - kwh
      - kwhPer100Km
      - costs
      - vehicleId
      - vehicleName
      - plate
      - isElectric
    FuelTotals:
      title: FuelTotals
      description: |-
        Electric vehicles count toward the kWh figures, and the others toward the litre figures.

        `distanceKm` and consumption cover the intervals between full tanks that end in the period.
        `costs` has one item per currency, the most often used first.
      type: object
      properties:
        fillCount:
          type: integer
        distanceKm:
          type: number
        litres:
          type: number
        litresPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        kwh:
          type: number
        kwhPer100Km:
          anyOf:
          - type: number
          - type: 'null'
        costs:
          type: array
          items:
            $ref: '#/components/schemas/FuelCost'
      required:
      - fillCount
      - distanceKm
      - litres
      - litresPer100Km
      - kwh
      - kwhPer100Km
      - costs
    Geofence:
      title: Geofence
      type: object
      properties:
        id:
          type: string
          format: uuid
        fleetId:
          type: string
          format: uuid
        name:
          type: string
        kind:
          enum:
          - circle
          - polygon
        centerLat:
          anyOf:
          - type: number
          - type: 'null'
        centerLon:
          anyOf:
          - type: number
          - type: 'null'
        radiusM:
          anyOf:
          - type: integer
          - type: 'null'
        points:
          anyOf:
          - type: array
            items:
              type: array
              minItems: 2
              maxItems: 2
              prefixItems:
              - type: number
              - type: number
              items: false
          - type: 'null'
        vehicleIds:
          type: array
          items:
            type: string
            format: uuid
        appliesToAllVehicles:
          type: boolean
        alertOnEnter:
          type: boolean
        alertOnExit:
          type: boolean
        createdAt:
          type: string
      required:
      - id
      - fleetId
      - name
      - kind
      - centerLat
      - centerLon
      - radiusM
      - points
      - vehicleIds
      - appliesToAllVehicles
      - alertOnEnter
      - alertOnExit
      - createdAt
    GeofenceList:
      title: GeofenceList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Geofence'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    Health:
      title: Health
      type: object
      properties:
        evaluationLagSeconds:
          type: number
      required:
      - evaluationLagSeconds
    History:
      title: History
      description: Everything that overlaps the range, oldest first.
      type: object
      properties:
        trips:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        gaps:
          type: array
          items:
            $ref: '#/components/schemas/SignalGap'
        currentPause:
          anyOf:
          - $ref: '#/components/schemas/CurrentPause'
          - type: 'null'
        totals:
          $ref: '#/components/schemas/HistoryTotals'
      required:
      - trips
      - stops
      - gaps
      - currentPause
      - totals
    HistoryTotals:
      title: HistoryTotals
      description: 'The activity inside the range, counted as in reports: a trip is
        cut at the range''s ends.'
      type: object
      properties:
        distanceKm:
          type: number
        tripCount:
          type: integer
        drivingSeconds:
          type: integer
        idleSeconds:
          type: integer
        stopCount:
          type: integer
        maxSpeedKmh:
          type: number
      required:
      - distanceKm
      - tripCount
      - drivingSeconds
      - idleSeconds
      - stopCount
      - maxSpeedKmh
    IngestKey:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        ingestKey:
          type: string
        publicUrl:
          type: string
          description: The server's address as trackers reach it.
      required:
      - ingestKey
      - publicUrl
    IngestResult:
      title: IngestResult
      type: object
      properties:
        acceptedCount:
          type: integer
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - acceptedCount
      - rejections
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fleetId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
          readOnly: true
        deliveryStatus:
          enum:
          - queued
          - retrying
          - sent
          - failed
          type: string
          description: |-
            * `queued` - Queued
            * `retrying` - Retrying
            * `sent` - Sent
            * `failed` - Not delivered
          x-spec-enum-id: e1310ce5021fd29b
          readOnly: true
        isExpired:
          type: boolean
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - deliveryStatus
      - email
      - expiresAt
      - fleetId
      - id
      - isExpired
      - role
    InviteLinkRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - token
    MaintenancePlan:
      title: MaintenancePlan
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        title:
          type: string
        everyKm:
          anyOf:
          - type: number
          - type: 'null'
        everyDays:
          anyOf:
          - type: integer
          - type: 'null'
        lastDoneKm:
          type: number
        lastDoneAt:
          type: string
          format: date
        dueKm:
          anyOf:
          - type: number
          - type: 'null'
        dueDate:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        status:
          enum:
          - due_soon
          - ok
          - overdue
      required:
      - id
      - vehicleId
      - title
      - everyKm
      - everyDays
      - lastDoneKm
      - lastDoneAt
      - dueKm
      - dueDate
      - status
    MaintenancePlanList:
      title: MaintenancePlanList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenancePlan'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    MaintenancePoint:
      title: MaintenancePoint
      type: object
      properties:
        doneCount:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - doneCount
      - startDate
      - endDate
    MaintenanceReport:
      title: MaintenanceReport
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceRow'
        totals:
          $ref: '#/components/schemas/MaintenanceTotals'
        previousTotals:
          $ref: '#/components/schemas/ServiceTotals'
        seriesInterval:
          enum:
          - day
          - month
          - week
        series:
          type: array
          items:
            $ref: '#/components/schemas/MaintenancePoint'
      required:
      - rows
      - totals
      - previousTotals
      - seriesInterval
      - series
    MaintenanceRow:
      title: MaintenanceRow
      type: object
      properties:
        doneCount:
          type: integer
        planCount:
          type: integer
        dueSoonCount:
          type: integer
        overdueCount:
          type: integer
        vehicleId:
          type: string
          format: uuid
        vehicleName:
          type: string
        plate:
          type: string
        nextPlan:
          anyOf:
          - $ref: '#/components/schemas/NextPlan'
          - type: 'null'
      required:
      - doneCount
      - planCount
      - dueSoonCount
      - overdueCount
      - vehicleId
      - vehicleName
      - plate
      - nextPlan
    MaintenanceTotals:
      title: MaintenanceTotals
      description: '`doneCount` covers the period. The other counts are those of today.'
      type: object
      properties:
        doneCount:
          type: integer
        planCount:
          type: integer
        dueSoonCount:
          type: integer
        overdueCount:
          type: integer
      required:
      - doneCount
      - planCount
      - dueSoonCount
      - overdueCount
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fleetId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          readOnly: true
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - email
      - fleetId
      - id
      - role
      - userId
    NewFuelEntryRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        date:
          type: string
          format: date
        litres:
          type: number
          format: double
          maximum: 10000
          minimum: 0.001
          description: kWh for an electric vehicle.
        cost:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        odometerKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
        isFullTank:
          type: boolean
          description: Defaults to true.
        hasMissedFill:
          type: boolean
          description: Defaults to false.
        id:
          type: string
          format: uuid
          description: A repeated ID is the same entry.
        vehicleId:
          type: string
          format: uuid
      required:
      - cost
      - currency
      - date
      - litres
      - odometerKm
      - vehicleId
    NewGeofenceRequest:
      type: object
      description: A circle uses the center and radius, and a polygon uses the points.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          enum:
          - circle
          - polygon
          type: string
          description: |-
            * `circle` - circle
            * `polygon` - polygon
          x-spec-enum-id: ade7edba11fec469
        centerLat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        centerLon:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type:
          - integer
          - 'null'
          maximum: 50000
          minimum: 50
        points:
          type:
          - array
          - 'null'
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          description: 3 to 50 pairs of [latitude, longitude]
        vehicleIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        appliesToAllVehicles:
          type: boolean
          description: 'If absent: false with `vehicleIds`, else true or unchanged.'
        alertOnEnter:
          type: boolean
        alertOnExit:
          type: boolean
        fleetId:
          type: string
          format: uuid
      required:
      - fleetId
      - kind
      - name
    NewInviteRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        fleetId:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
          default: member
      required:
      - email
      - fleetId
    NewPlanRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        everyKm:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 1
        everyDays:
          type:
          - integer
          - 'null'
          maximum: 3650
          minimum: 1
        lastDoneKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
          description: A new plan defaults to the vehicle's odometer.
        lastDoneAt:
          type: string
          format: date
          description: A new plan defaults to today.
        id:
          type: string
          format: uuid
          description: A repeated ID is the same plan.
        vehicleId:
          type: string
          format: uuid
      required:
      - title
      - vehicleId
    NewServiceRecordRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        id:
          type: string
          format: uuid
          description: A repeated ID is the same record.
        date:
          type: string
          format: date
          description: Defaults to today.
        odometerKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
          description: Defaults to the vehicle's odometer.
    NewVehicleRequest:
      type: object
      properties:
        fleetId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        plate:
          type: string
          minLength: 1
          maxLength: 15
        deviceId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._:-]{1,64}$
        speedLimitKmh:
          type: number
          format: double
          maximum: 250
          minimum: 10
        allowedSchedule:
          oneOf:
          - $ref: '#/components/schemas/AllowedScheduleRequest'
          - type: 'null'
        odometerKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
        fuelType:
          enum:
          - petrol
          - diesel
          - electric
          - other
          type: string
          description: |-
            * `petrol` - Petrol
            * `diesel` - Diesel
            * `electric` - Electric
            * `other` - Other
          x-spec-enum-id: 71b69346228d9a2a
      required:
      - deviceId
      - fleetId
      - name
      - plate
      - speedLimitKmh
    NextPlan:
      title: NextPlan
      description: A remainder is negative once its limit is passed.
      type: object
      properties:
        title:
          type: string
        status:
          enum:
          - due_soon
          - ok
          - overdue
        dueKm:
          anyOf:
          - type: number
          - type: 'null'
        dueDate:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        remainingKm:
          anyOf:
          - type: number
          - type: 'null'
        remainingDays:
          anyOf:
          - type: integer
          - type: 'null'
      required:
      - title
      - status
      - dueKm
      - dueDate
      - remainingKm
      - remainingDays
    NotificationPreferences:
      type: object
      properties:
        enabledTypes:
          type: array
          items:
            enum:
            - overspeed
            - unauthorized_use
            - maintenance_due
            - geofence_enter
            - geofence_exit
            - device_offline
            type: string
            description: |-
              * `overspeed` - Overspeed
              * `unauthorized_use` - Unauthorized Use
              * `maintenance_due` - Maintenance Due
              * `geofence_enter` - Geofence Enter
              * `geofence_exit` - Geofence Exit
              * `device_offline` - Device Offline
            x-spec-enum-id: a20e3be53261bf1e
          maxItems: 6
        quietStart:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        quietEnd:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        allowsUnauthorizedUseWhenQuiet:
          type: boolean
        isEmailEnabled:
          type: boolean
      required:
      - allowsUnauthorizedUseWhenQuiet
      - enabledTypes
      - isEmailEnabled
      - quietEnd
      - quietStart
    PaginatedFleetList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Fleet'
        next:
          type:
          - string
          - 'null'
    PaginatedInviteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type:
          - string
          - 'null'
    PaginatedMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type:
          - string
          - 'null'
    PaginatedTicketList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        next:
          type:
          - string
          - 'null'
    PasswordChangeRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    PasswordResetRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
      - code
      - email
      - password
    PatchedFleetRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        unit:
          enum:
          - km
          - mi
          type: string
          description: |-
            * `km` - Km
            * `mi` - Mile
          x-spec-enum-id: cfe912b5d3f1186b
    PatchedFuelEntryValuesRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        date:
          type: string
          format: date
        litres:
          type: number
          format: double
          maximum: 10000
          minimum: 0.001
          description: kWh for an electric vehicle.
        cost:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        odometerKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
        isFullTank:
          type: boolean
          description: Defaults to true.
        hasMissedFill:
          type: boolean
          description: Defaults to false.
    PatchedGeofenceSettingsRequest:
      type: object
      description: A circle uses the center and radius, and a polygon uses the points.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          enum:
          - circle
          - polygon
          type: string
          description: |-
            * `circle` - circle
            * `polygon` - polygon
          x-spec-enum-id: ade7edba11fec469
        centerLat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        centerLon:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type:
          - integer
          - 'null'
          maximum: 50000
          minimum: 50
        points:
          type:
          - array
          - 'null'
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          description: 3 to 50 pairs of [latitude, longitude]
        vehicleIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        appliesToAllVehicles:
          type: boolean
          description: 'If absent: false with `vehicleIds`, else true or unchanged.'
        alertOnEnter:
          type: boolean
        alertOnExit:
          type: boolean
    PatchedMemberRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        enabledTypes:
          type: array
          items:
            enum:
            - overspeed
            - unauthorized_use
            - maintenance_due
            - geofence_enter
            - geofence_exit
            - device_offline
            type: string
            description: |-
              * `overspeed` - Overspeed
              * `unauthorized_use` - Unauthorized Use
              * `maintenance_due` - Maintenance Due
              * `geofence_enter` - Geofence Enter
              * `geofence_exit` - Geofence Exit
              * `device_offline` - Device Offline
            x-spec-enum-id: a20e3be53261bf1e
          maxItems: 6
        quietStart:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        quietEnd:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        allowsUnauthorizedUseWhenQuiet:
          type: boolean
        isEmailEnabled:
          type: boolean
    PatchedPlanSettingsRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        everyKm:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000000
          minimum: 1
        everyDays:
          type:
          - integer
          - 'null'
          maximum: 3650
          minimum: 1
        lastDoneKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
          description: A new plan defaults to the vehicle's odometer.
        lastDoneAt:
          type: string
          format: date
          description: A new plan defaults to today.
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 60
        distanceUnit:
          enum:
          - km
          - mi
          - ''
          type: string
          description: |-
            * `km` - Km
            * `mi` - Mile
          x-spec-enum-id: cfe912b5d3f1186b
        volumeUnit:
          enum:
          - litre
          - us_gallon
          - imperial_gallon
          - ''
          type: string
          description: |-
            * `litre` - Litre
            * `us_gallon` - Us Gallon
            * `imperial_gallon` - Imperial Gallon
          x-spec-enum-id: 2a1bbe1e3401308a
        consumptionUnit:
          enum:
          - l_per_100km
          - mpg
          - ''
          type: string
          description: |-
            * `l_per_100km` - Litres Per 100 Km
            * `mpg` - Mpg
          x-spec-enum-id: a7a9a9eb063f4931
    PatchedVehicleSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        plate:
          type: string
          minLength: 1
          maxLength: 15
        deviceId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._:-]{1,64}$
        speedLimitKmh:
          type: number
          format: double
          maximum: 250
          minimum: 10
        allowedSchedule:
          oneOf:
          - $ref: '#/components/schemas/AllowedScheduleRequest'
          - type: 'null'
        odometerKm:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
        fuelType:
          enum:
          - petrol
          - diesel
          - electric
          - other
          type: string
          description: |-
            * `petrol` - Petrol
            * `diesel` - Diesel
            * `electric` - Electric
            * `other` - Other
          x-spec-enum-id: 71b69346228d9a2a
    PhoneCoordinates:
      title: PhoneCoordinates
      description: '`speed` is in m/s. A `speed` or `heading` of -1 is unknown.'
      type: object
      properties:
        latitude:
          type: number
        longitude:
          type: number
        speed:
          default: null
        heading:
          default: null
      required:
      - latitude
      - longitude
    PhoneLocation:
      title: PhoneLocation
      description: '`odometer` is the phone''s own counter, in metres.'
      type: object
      properties:
        timestamp:
          type: string
        coords:
          anyOf:
          - $ref: '#/components/schemas/PhoneCoordinates'
          - type: 'null'
          default: null
        odometer:
          default: null
      required:
      - timestamp
    PhoneMessageRequest:
      title: PhoneMessage
      type: object
      properties:
        device_id:
          type: string
        location:
          $ref: '#/components/schemas/PhoneLocation'
      required:
      - device_id
      - location
    Place:
      title: Place
      type: object
      properties:
        name:
          type: string
        area:
          type: string
        lat:
          type: number
        lon:
          type: number
      required:
      - name
      - area
      - lat
      - lon
    PlaceList:
      title: PlaceList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    Position:
      title: Position
      type: object
      properties:
        vehicleId:
          type: string
          format: uuid
        ts:
          type: string
        lat:
          type: number
        lon:
          type: number
        speedKmh:
          anyOf:
          - type: number
          - type: 'null'
        heading:
          anyOf:
          - type: integer
          - type: 'null'
        ignition:
          anyOf:
          - type: boolean
          - type: 'null'
        odometerKm:
          anyOf:
          - type: number
          - type: 'null'
      required:
      - vehicleId
      - ts
      - lat
      - lon
      - speedKmh
      - heading
      - ignition
      - odometerKm
    PositionList:
      title: PositionList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Position'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    PushConfirmationRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        pushIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - pushIds
    PushMessage:
      title: PushMessage
      description: A `push` event is an array of these. `alertId` is null in a summary
        of several alerts.
      type: object
      properties:
        title:
          type: string
        body:
          type: string
        id:
          type: string
          format: uuid
        fleetId:
          type: string
          format: uuid
        type:
          enum:
          - device_offline
          - geofence_enter
          - geofence_exit
          - maintenance_due
          - overspeed
          - unauthorized_use
        alertId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        alertCount:
          type: integer
      required:
      - title
      - body
      - id
      - fleetId
      - type
      - alertId
      - alertCount
    PushMessageList:
      title: PushMessageList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PushMessage'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    PushTokenRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - token
    ReceivedInvite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fleetName:
          type: string
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        inviterName:
          type: string
        inviterEmail:
          type: string
          format: email
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - fleetName
      - id
      - inviterEmail
      - inviterName
      - role
    ReceivedInviteList:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvite'
        next:
          type:
          - string
          - 'null'
        isVerificationRequired:
          type: boolean
      required:
      - isVerificationRequired
      - next
      - results
    RefreshTokenRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    Rejection:
      title: Rejection
      type: object
      properties:
        index:
          type: integer
        code:
          enum:
          - expired_timestamp
          - future_timestamp
          - invalid_coordinates
          - invalid_fix
          - unknown_device
      required:
      - index
      - code
    RoutePoint:
      title: RoutePoint
      type: object
      properties:
        ts:
          type: string
        lat:
          type: number
        lon:
          type: number
        speedKmh:
          type: number
      required:
      - ts
      - lat
      - lon
      - speedKmh
    Schedule:
      title: Schedule
      description: 'Allowed use, in the fleet''s time zone: ISO weekdays, `start`
        inclusive, `end` exclusive.'
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        endsNextDay:
          type: boolean
      required:
      - days
      - start
      - end
      - endsNextDay
    ServiceRecord:
      title: ServiceRecord
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        odometerKm:
          type: number
      required:
      - id
      - vehicleId
      - planId
      - title
      - date
      - odometerKm
    ServiceRecordList:
      title: ServiceRecordList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ServiceRecord'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
    ServiceTotals:
      title: ServiceTotals
      type: object
      properties:
        doneCount:
          type: integer
      required:
      - doneCount
    SignUpRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignalGap:
      title: SignalGap
      description: A silence during which the vehicle moved.
      type: object
      properties:
        id:
          type: string
        startTs:
          type: string
        endTs:
          type: string
        startLat:
          type: number
        startLon:
          type: number
        endLat:
          type: number
        endLon:
          type: number
      required:
      - id
      - startTs
      - endTs
      - startLat
      - startLon
      - endLat
      - endLon
    Stop:
      title: Stop
      description: '`isEngineRunning` is true if the ignition was on for most of the
        stop.'
      type: object
      properties:
        id:
          type: string
        vehicleId:
          type: string
          format: uuid
        startTs:
          type: string
        endTs:
          type: string
        lat:
          type: number
        lon:
          type: number
        address:
          type: string
        isEngineRunning:
          type: boolean
      required:
      - id
      - vehicleId
      - startTs
      - endTs
      - lat
      - lon
      - address
      - isEngineRunning
    Ticket:
      type: object
      properties:
        number:
          type: integer
          readOnly: true
        subject:
          type: string
          maxLength: 120
        message:
          type: string
          maxLength: 5000
        status:
          enum:
          - open
          - closed
          type: string
          description: |-
            * `open` - Open
            * `closed` - Closed
          x-spec-enum-id: da18659620c74b54
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - message
      - number
      - status
      - subject
    TicketRequest:
      type: object
      properties:
        subject:
          type: string
          minLength: 1
          maxLength: 120
        message:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - message
      - subject
    TokenPair:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        refresh:
          type: string
          maxLength: 1000
        access:
          type: string
      required:
      - access
      - refresh
    TraccarDevice:
      title: TraccarDevice
      type: object
      properties:
        uniqueId:
          type: string
      required:
      - uniqueId
    TraccarMessageRequest:
      title: TraccarMessage
      type: object
      properties:
        device:
          $ref: '#/components/schemas/TraccarDevice'
        position:
          $ref: '#/components/schemas/TraccarPosition'
      required:
      - device
      - position
    TraccarPosition:
      title: TraccarPosition
      description: '`speed` is in knots. `attributes` can hold `ignition`, and `odometer`
        in metres.'
      type: object
      properties:
        fixTime:
          type: string
          format: date-time
        latitude:
          type: number
        longitude:
          type: number
        deviceTime:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
          default: null
        valid:
          type: boolean
          default: true
        speed:
          default: null
        course:
          default: null
        attributes:
          type: object
          default: {}
      required:
      - fixTime
      - latitude
      - longitude
    Trip:
      title: Trip
      description: |-
        `endTs` and `endAddress` are null while the trip is in progress.

        Linear interpolation in time between route points gives the position and the speed.
      type: object
      properties:
        id:
          type: string
        vehicleId:
          type: string
          format: uuid
        startTs:
          type: string
        endTs:
          anyOf:
          - type: string
          - type: 'null'
        distanceKm:
          type: number
        maxSpeedKmh:
          type: number
        startAddress:
          type: string
        endAddress:
          anyOf:
          - type: string
          - type: 'null'
        route:
          type: array
          items:
            $ref: '#/components/schemas/RoutePoint'
      required:
      - id
      - vehicleId
      - startTs
      - endTs
      - distanceKm
      - maxSpeedKmh
      - startAddress
      - endAddress
      - route
    UnacknowledgedAlerts:
      title: UnacknowledgedAlerts
      description: '`count` stops at 1,000. `countedAt` is the `createdBefore` that
        acknowledges these alerts.'
      type: object
      properties:
        count:
          type: integer
        countedAt:
          type: string
      required:
      - count
      - countedAt
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 60
        isEmailVerified:
          type: boolean
          readOnly: true
        distanceUnit:
          enum:
          - km
          - mi
          - ''
          type: string
          description: |-
            * `km` - Km
            * `mi` - Mile
          x-spec-enum-id: cfe912b5d3f1186b
        volumeUnit:
          enum:
          - litre
          - us_gallon
          - imperial_gallon
          - ''
          type: string
          description: |-
            * `litre` - Litre
            * `us_gallon` - Us Gallon
            * `imperial_gallon` - Imperial Gallon
          x-spec-enum-id: 2a1bbe1e3401308a
        consumptionUnit:
          enum:
          - l_per_100km
          - mpg
          - ''
          type: string
          description: |-
            * `l_per_100km` - Litres Per 100 Km
            * `mpg` - Mpg
          x-spec-enum-id: a7a9a9eb063f4931
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - email
      - id
      - isEmailVerified
    Vehicle:
      title: Vehicle
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - idle
          - moving
          - offline
          - parked
        stateSince:
          anyOf:
          - type: string
          - type: 'null'
        lastFixAt:
          anyOf:
          - type: string
          - type: 'null'
        lastReceivedAt:
          anyOf:
          - type: string
          - type: 'null'
        lastLat:
          anyOf:
          - type: number
          - type: 'null'
        lastLon:
          anyOf:
          - type: number
          - type: 'null'
        lastSpeedKmh:
          anyOf:
          - type: number
          - type: 'null'
        heading:
          anyOf:
          - type: integer
          - type: 'null'
        ignition:
          type: boolean
        address:
          anyOf:
          - type: string
          - type: 'null'
        odometerKm:
          type: number
        todayDistanceKm:
          type: number
        lastRejectionCode:
          anyOf:
          - enum:
            - expired_timestamp
            - future_timestamp
            - invalid_coordinates
            - invalid_fix
            - unknown_device
          - type: 'null'
        lastRejectionAt:
          anyOf:
          - type: string
          - type: 'null'
        fleetId:
          type: string
          format: uuid
        name:
          type: string
        plate:
          type: string
        deviceId:
          type: string
        speedLimitKmh:
          type: number
        allowedSchedule:
          anyOf:
          - $ref: '#/components/schemas/Schedule'
          - type: 'null'
        fuelType:
          enum:
          - diesel
          - electric
          - other
          - petrol
      required:
      - id
      - state
      - stateSince
      - lastFixAt
      - lastReceivedAt
      - lastLat
      - lastLon
      - lastSpeedKmh
      - heading
      - ignition
      - address
      - odometerKm
      - todayDistanceKm
      - lastRejectionCode
      - lastRejectionAt
      - fleetId
      - name
      - plate
      - deviceId
      - speedLimitKmh
      - allowedSchedule
      - fuelType
    VehicleImportError:
      title: VehicleImportError
      description: '`column` is null for a fault of the whole row.'
      type: object
      properties:
        column:
          anyOf:
          - enum:
            - deviceId
            - fuelType
            - name
            - odometerKm
            - plate
            - speedLimitKmh
          - type: 'null'
        message:
          type: string
      required:
      - column
      - message
    VehicleImportPreview:
      title: VehicleImportPreview
      description: '`id` is null if any row has an error. Such a file is not kept.'
      type: object
      properties:
        id:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        ignoredColumns:
          type: array
          items:
            type: string
        rows:
          type: array
          items:
            $ref: '#/components/schemas/VehicleImportRow'
      required:
      - id
      - ignoredColumns
      - rows
    VehicleImportResult:
      title: VehicleImportResult
      type: object
      properties:
        importedCount:
          type: integer
      required:
      - importedCount
    VehicleImportRow:
      title: VehicleImportRow
      type: object
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        plate:
          type: string
        deviceId:
          type: string
        speedLimitKmh:
          anyOf:
          - type: number
          - type: 'null'
        odometerKm:
          anyOf:
          - type: number
          - type: 'null'
        fuelType:
          anyOf:
          - enum:
            - diesel
            - electric
            - other
            - petrol
          - type: 'null'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/VehicleImportError'
      required:
      - rowNumber
      - name
      - plate
      - deviceId
      - speedLimitKmh
      - odometerKm
      - fuelType
      - errors
    VehicleImportUploadRequest:
      type: object
      description: '`validated_data` is snake_case. DRF finds `validate_<field>` hooks
        by camelCase key.'
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    VehicleList:
      title: VehicleList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
        next:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next
  securitySchemes:
    ingestKeyBearer:
      type: http
      scheme: bearer
      description: A vehicle's or a fleet's key.
    ingestKeyQuery:
      type: apiKey
      in: query
      name: ingestKey
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
