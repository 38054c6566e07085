from milepost.alerts.drafts import AlertDetails
from milepost.common.fields import EncryptedField, GetT, SetT


class EncryptedAlertDetailsField(EncryptedField[SetT, GetT]):
    value_type = AlertDetails
    _pyi_private_set_type: AlertDetails
    _pyi_private_get_type: AlertDetails
