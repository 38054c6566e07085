from milepost.places.cache import BoundedCache


def test_cache_evicts_the_least_recently_used_value():
    cache = BoundedCache(max_bytes=4, estimate_bytes=len)
    cache.set_value("first", "aa")
    cache.set_value("second", "bb")
    cache.get_value("first")

    cache.set_value("third", "cc")

    assert [cache.get_value(key) for key in ("first", "second", "third")] == ["aa", None, "cc"]


def test_replaced_value_no_longer_counts_toward_the_bound():
    cache = BoundedCache(max_bytes=4, estimate_bytes=len)
    cache.set_value("first", "aa")
    cache.set_value("second", "bb")

    cache.set_value("second", "cc")

    assert cache.get_value("first") == "aa"


def test_value_larger_than_the_bound_is_kept():
    cache = BoundedCache(max_bytes=1, estimate_bytes=len)

    cache.set_value("first", "aa")

    assert cache.get_value("first") == "aa"
