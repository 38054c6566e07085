from django.db import models

from milepost.vehicles.records import VehicleRecord

MAX_TITLE_LENGTH = 60


class PlanStatus(models.TextChoices):
    """In order of rising urgency."""

    OK = "ok"
    DUE_SOON = "due_soon"
    OVERDUE = "overdue"


class MaintenancePlan(VehicleRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    # Fractional, so that an interval entered in miles is exact.
    every_km = models.FloatField(null=True)
    every_days = models.PositiveIntegerField(null=True)
    last_done_km = models.FloatField()
    last_done_at = models.DateField()
    # The status at the latest check. An alert is raised when a check finds a more urgent one.
    checked_status = models.CharField(choices=PlanStatus, default=PlanStatus.OK)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(every_km__isnull=False) | models.Q(every_days__isnull=False),
                name="plan_has_interval",
            )
        ]


class ServiceRecord(VehicleRecord):
    """One completion of a plan. It keeps its title when the plan is renamed or deleted."""

    plan = models.ForeignKey(MaintenancePlan, on_delete=models.CASCADE, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    date = models.DateField()
    odometer_km = models.FloatField()
    # The plan's values before this record, which deleting the record restores.
    previous_done_km = models.FloatField()
    previous_done_at = models.DateField()
