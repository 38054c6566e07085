import gc
from importlib import import_module

from django.conf import settings


def warm_up_process(**signal_arguments: object) -> None:
    """Import every view, then exempt what is loaded from garbage collection.

    A full collection would otherwise walk those objects during large responses and batches.
    """
    import_module(settings.ROOT_URLCONF)
    gc.freeze()
