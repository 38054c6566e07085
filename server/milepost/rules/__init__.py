"""Pure state machines, driven by fix time and free of I/O. `engine.apply_fix` lists them.

A state is stored between fixes, so it must stay small and may only gain fields with defaults, at
its end. A replay stops when its state equals the stored one, so a state holds no lifetime totals.
"""
