from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.rules.route import RoutePoint


class EncryptedRouteField(EncryptedField[SetT, GetT]):
    value_type = list[RoutePoint]
    _pyi_private_set_type: list[RoutePoint]
    _pyi_private_get_type: list[RoutePoint]
