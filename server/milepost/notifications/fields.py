from milepost.common.fields import EncryptedField, GetT, SetT
from milepost.notifications.messages import PushText


class EncryptedPushTextField(EncryptedField[SetT, GetT]):
    value_type = PushText
    _pyi_private_set_type: PushText
    _pyi_private_get_type: PushText
