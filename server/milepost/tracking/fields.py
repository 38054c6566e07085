from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.rules.engine import RuleState
from milepost.tracking.fixes import Fix, VehicleUpload
from milepost.tracking.progress import Progress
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


class EncryptedUploadField(EncryptedField[SetT, GetT]):
    value_type = VehicleUpload
    _pyi_private_set_type: VehicleUpload
    _pyi_private_get_type: VehicleUpload


class EncryptedProgressField(EncryptedField[SetT, GetT]):
    value_type = Progress
    _pyi_private_set_type: Progress
    _pyi_private_get_type: Progress


class EncryptedRuleStateField(EncryptedField[SetT, GetT]):
    value_type = RuleState
    _pyi_private_set_type: RuleState
    _pyi_private_get_type: RuleState
