from django.dispatch import Signal

# Sent in the transaction of each delivery attempt, with `mail_id` and a DeliveryStatus as `status`.
delivery_attempted = Signal()
