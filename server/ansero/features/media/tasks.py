from datetime import timedelta

from ansero.core.periodic import PeriodicTask
from ansero.features.media.erasure import erase_abandoned_media

PERIODIC_TASKS = [PeriodicTask(erase_abandoned_media, timedelta(hours=1))]
