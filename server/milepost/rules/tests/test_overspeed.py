from datetime import timedelta

from milepost.rules.tests.tracks import RECEIVED_AT, Track, get_time, run_rules


def list_alerts(track, **settings):
    return [(event.sample.ts, event.value) for event in run_rules(track.fixes, **settings).alerts]


def test_third_fix_raises_with_the_peak_speed():
    assert list_alerts(Track().drive(10, 110).drive(50, 95)) == [(get_time(20), 110)]


def test_speed_at_the_limit_raises_nothing():
    assert list_alerts(Track().drive(60, 80)) == []


def test_slow_fix_resets_the_count():
    assert list_alerts(Track().drive(20, 95).drive(10, 70).drive(20, 95)) == []


def test_silence_of_15_minutes_resets_the_count():
    assert list_alerts(Track().drive(20, 95).skip(890).drive(20, 95)) == []


def test_higher_speed_in_the_same_episode_is_a_new_peak():
    events = run_rules(Track().drive(30, 95).drive(10, 130).drive(10, 100).fixes).events

    assert [(event.value, event.is_new_peak) for event in events] == [(95, False), (130, True)]


def test_second_episode_within_ten_minutes_changes_nothing():
    track = Track().drive(30, 95).drive(60, 50).drive(60, 130)

    assert [event.value for event in run_rules(track.fixes).events] == [95]


def test_speeding_that_outlasts_ten_minutes_raises_again():
    track = Track().drive(30, 130).drive(700, 95)

    assert list_alerts(track) == [(get_time(20), 130), (get_time(620), 95)]


def test_false_speed_spikes_raise_nothing():
    track = Track().idle(10)
    for _ in range(3):
        track.add_fix(255).skip(10)

    assert list_alerts(track) == []


def test_limit_does_not_cover_fixes_received_before_it():
    since = RECEIVED_AT + timedelta(seconds=1)

    assert list_alerts(Track().drive(30, 95), speed_limit_since=since) == []
