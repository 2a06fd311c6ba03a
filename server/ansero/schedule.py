from ansero.features.connections import tasks as connections
from ansero.features.inbound import tasks as inbound
from ansero.features.media import tasks as media
from ansero.features.notifications import tasks as notifications
from ansero.features.outbox import tasks as outbox
from ansero.features.password_resets import tasks as password_resets
from ansero.features.retention import tasks as retention
from ansero.features.scheduled_messages import tasks as scheduled_messages
from ansero.features.templates import tasks as templates

PERIODIC_TASKS = [
    *connections.PERIODIC_TASKS,
    *inbound.PERIODIC_TASKS,
    *media.PERIODIC_TASKS,
    *notifications.PERIODIC_TASKS,
    *outbox.PERIODIC_TASKS,
    *password_resets.PERIODIC_TASKS,
    *retention.PERIODIC_TASKS,
    *scheduled_messages.PERIODIC_TASKS,
    *templates.PERIODIC_TASKS,
]
