from factory.django import DjangoModelFactory

from milepost.notifications.models import NotificationPreferences


class PreferencesFactory(DjangoModelFactory):
    class Meta:
        model = NotificationPreferences
