import factory
from factory.django import DjangoModelFactory, Password

from milepost.accounts.models import User
from milepost.fleets.models import Fleet, Membership, Role
from milepost.vehicles.models import Vehicle

PASSWORD = "correct-horse-battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = Password(PASSWORD)
    is_email_verified = True


class FleetFactory(DjangoModelFactory):
    class Meta:
        model = Fleet

    name = factory.Sequence(lambda index: f"Fleet {index}")
    time_zone = "UTC"
    unit = "km"


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    fleet = factory.SubFactory(FleetFactory)
    user = factory.SubFactory(UserFactory)
    role = Role.OWNER


class VehicleFactory(DjangoModelFactory):
    class Meta:
        model = Vehicle

    fleet = factory.SubFactory(FleetFactory)
    name = factory.Sequence(lambda index: f"Van {index}")
    plate = factory.Sequence(lambda index: f"IL {index}")
    device_id = factory.Sequence(lambda index: f"TRACKER-{index}")
    speed_limit_kmh = 80
