from django.db.models import Min
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from milepost.common.redis import get_redis
from milepost.common.row_security import bypass_row_security
from milepost.common.structs import CamelStruct
from milepost.common.views import PublicView
from milepost.tracking.models import OutboxEntry


class Health(CamelStruct):
    evaluation_lag_seconds: float


class PingView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        return Response(status=status.HTTP_204_NO_CONTENT)


class HealthView(PublicView):
    @extend_schema(responses=Health)
    def get(self, request: Request) -> Response:
        get_redis().ping()
        with bypass_row_security():
            oldest = OutboxEntry.objects.aggregate(oldest=Min("received_at"))["oldest"]
        lag_seconds = (timezone.now() - oldest).total_seconds() if oldest else 0
        return Response(Health(evaluation_lag_seconds=lag_seconds))
