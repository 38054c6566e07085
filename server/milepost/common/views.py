from rest_framework.request import Request
from rest_framework.views import APIView


class PublicView(APIView):
    """A route that takes no access token."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns a 401 into a 403.
        return "Bearer"
