from collections import OrderedDict
from collections.abc import Callable, Hashable
from threading import Lock
from typing import Generic, TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")


class BoundedCache(Generic[KeyT, ValueT]):
    """A thread-safe LRU cache, bounded by the total size of its values and not by their count."""

    def __init__(self, max_bytes: int, estimate_bytes: Callable[[ValueT], int]) -> None:
        self._max_bytes = max_bytes
        self._estimate_bytes = estimate_bytes
        self._entries: OrderedDict[KeyT, tuple[ValueT, int]] = OrderedDict()
        self._total_bytes = 0
        self._lock = Lock()

    def get_value(self, key: KeyT) -> ValueT | None:
        with self._lock:
            if key not in self._entries:
                return None
            self._entries.move_to_end(key)
            return self._entries[key][0]

    def set_value(self, key: KeyT, value: ValueT) -> None:
        byte_count = self._estimate_bytes(value)
        with self._lock:
            if key in self._entries:
                self._total_bytes -= self._entries.pop(key)[1]
            self._entries[key] = (value, byte_count)
            self._total_bytes += byte_count
            # The newest value stays even if it exceeds the bound by itself.
            while self._total_bytes > self._max_bytes and len(self._entries) > 1:
                _, (_, evicted_bytes) = self._entries.popitem(last=False)
                self._total_bytes -= evicted_bytes
