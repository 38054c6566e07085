from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.geofences.shapes import Shape


class EncryptedShapeField(EncryptedField[SetT, GetT]):
    value_type = Shape
    _pyi_private_set_type: Shape
    _pyi_private_get_type: Shape
