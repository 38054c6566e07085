"""Generates tracks that sit on the rules' thresholds and have the faults of real trackers."""

from hypothesis import strategies as st

from milepost.rules.tests.tracks import KM_PER_DEGREE, Track

steps = st.fixed_dictionaries(
    {
        "fix_count": st.sampled_from([1, 1, 1, 2, 3, 6, 40]),
        "interval": st.sampled_from([10, 10, 10, 10, 60, 170, 180, 300, 890, 900, 4000]),
        "travel_kmh": st.sampled_from([0, 0, 1, 7, 30, 95, 130, 2000]),
        "speed_kmh": st.sampled_from([None, 0, 0, 5, 8, 30, 95, 255]),
        "ignition": st.sampled_from([True, True, False, None]),
        "error_km": st.sampled_from([0, 0, 0, 0, 0, 0.03, 22]),
        "odometer_ratio": st.sampled_from([None, 0, 1.1, 2]),
    }
)


def build_fixes(step_list, start):
    track, odometer_km = Track(start, lat=-20.0), 100.0
    for step in step_list:
        for _ in range(step["fix_count"]):
            ratio = step["odometer_ratio"]
            track.add_fix(
                step["speed_kmh"],
                step["ignition"],
                lon=track.lon + step["error_km"] / KM_PER_DEGREE,
                odometer_km=None if ratio is None else odometer_km,
            )
            distance_km = min(step["travel_kmh"] * step["interval"] / 3600, 7.31)
            track.skip(step["interval"], distance_km * 1.013)
            odometer_km += distance_km * (ratio or 0)
    return track.fixes


def generate_fixes(start, max_step_count=25):
    step_lists = st.lists(steps, min_size=2, max_size=max_step_count)
    return step_lists.map(lambda step_list: build_fixes(step_list, start))
