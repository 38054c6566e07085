import gc
from importlib import import_module

from django.conf import settings

# At the default of 700, collections take a tenth of the time of a large response.
GC_ALLOCATION_THRESHOLD = 20_000


def warm_up_process(**signal_arguments: object) -> None:
    """Import every view, then exempt what is loaded from garbage collection.

    A full collection would otherwise walk those objects during large responses and batches.
    """
    import_module(settings.ROOT_URLCONF)
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
