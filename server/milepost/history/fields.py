from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.rules.records import RoutePoint


class EncryptedRouteField(EncryptedField[SetT, GetT]):
    value_type = list[RoutePoint]
    _pyi_private_set_type: list[RoutePoint]
    _pyi_private_get_type: list[RoutePoint]


class EncryptedRoutePointField(EncryptedField[SetT, GetT]):
    value_type = RoutePoint
    _pyi_private_set_type: RoutePoint
    _pyi_private_get_type: RoutePoint
