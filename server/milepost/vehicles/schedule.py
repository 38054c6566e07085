from typing import Annotated

import msgspec

from milepost.common.structs import CamelStruct

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class Schedule(CamelStruct):
    """Allowed use, in the fleet's time zone: ISO weekdays, `start` inclusive, `end` exclusive."""

    days: list[int]
    start: Annotated[str, msgspec.Meta(pattern=TIME_OF_DAY_PATTERN)]
    end: Annotated[str, msgspec.Meta(pattern=TIME_OF_DAY_PATTERN)]
    ends_next_day: bool
