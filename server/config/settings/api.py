"""Settings for processes that answer users. Connections default to the unprivileged role."""

from config.settings.base import *

DATABASES["default"] |= {
    "CONN_MAX_AGE": 0,
    "OPTIONS": {
        **DATABASES["default"].get("OPTIONS", {}),
        # Django's "assume_role" option deadlocks with the pool.
        # The policies inflate cost estimates, so JIT would compile queries that take milliseconds.
        "options": f"-c role={DATABASE_API_ROLE} -c jit=off",
        "pool": {"min_size": 2, "max_size": env.int("DATABASE_POOL_SIZE", 10), "timeout": 5},
    },
}
