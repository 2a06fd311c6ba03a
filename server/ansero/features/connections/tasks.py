from ansero.core.periodic import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
