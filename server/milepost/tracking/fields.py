from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.tracking.fixes import Fix, VehicleUpload
from milepost.tracking.snapshot import Snapshot


class EncryptedFixField(EncryptedField[SetT, GetT]):
    value_type = Fix
    _pyi_private_set_type: Fix
    _pyi_private_get_type: Fix


class EncryptedUploadsField(EncryptedField[SetT, GetT]):
    value_type = list[VehicleUpload]
    _pyi_private_set_type: list[VehicleUpload]
    _pyi_private_get_type: list[VehicleUpload]


class EncryptedSnapshotField(EncryptedField[SetT, GetT]):
    value_type = Snapshot
    _pyi_private_set_type: Snapshot
    _pyi_private_get_type: Snapshot
