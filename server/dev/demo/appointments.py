"""The clinic's agenda: the bookings that conversations mention, and routine days around them."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import AppointmentStatus
from ansero.models.appointments import Appointment, Professional
from dev.demo.records import Demo

PENDING = AppointmentStatus.PENDING
CONFIRMED = AppointmentStatus.CONFIRMED
RESCHEDULED = AppointmentStatus.RESCHEDULED
CANCELLED = AppointmentStatus.CANCELLED

FRIDAY_INDEX = 4
ROUTINE_DAY_OFFSETS = [*range(-10, 0), *range(1, 18)]
WEEKDAY_TIMES = ["09:00", "10:00", "11:00", "12:00", "13:15", "15:30", "17:00"]
WEEKEND_TIMES = WEEKDAY_TIMES[:4]

# Each professional's treatments, with their duration in minutes.
TREATMENTS = {
    "Dr. Okafor": {"Aligner check": 30, "Check-up": 30, "Retainer fitting": 45, "Whitening": 60},
    "Dr. Haddad": {"Crown fitting": 45, "Filling": 45, "Root canal": 60, "Veneer try-in": 60},
    "Dr. Yang": {"Implant review": 30, "Cleaning": 45, "Gum treatment": 60, "Extraction": 60},
}


class Booking(NamedTuple):
    start_time: str
    duration_min: int
    contact_name: str
    professional_name: str
    status: AppointmentStatus
    notes: str


TODAY_BOOKINGS = [
    Booking("09:00", 45, "Hugo Alves", "Dr. Haddad", CONFIRMED, "Crown preparation"),
    Booking("10:00", 30, "Lucas Silva", "Dr. Okafor", CONFIRMED, "First visit"),
    Booking("11:00", 60, "Omar Farouk", "Dr. Okafor", CONFIRMED, "Check-up and X-rays"),
    Booking("11:15", 75, "Ruth Adler", "Dr. Haddad", RESCHEDULED, "Root canal"),
    Booking("13:00", 45, "Aisha Khan", "Dr. Haddad", PENDING, "Filling check"),
    Booking("14:00", 60, "Tom Becker", "Dr. Yang", CONFIRMED, "Implant consultation"),
    Booking("15:30", 45, "Sara Lind", "Dr. Haddad", PENDING, "Veneer shade match"),
    Booking("16:30", 60, "Nina Kowalski", "Dr. Yang", CONFIRMED, "Wisdom tooth follow-up"),
    Booking("16:45", 60, "Emma Rossi", "Dr. Okafor", RESCHEDULED, "Whitening"),
    Booking("18:00", 30, "Ethan Brooks", "Dr. Yang", CANCELLED, "Cleaning"),
]
TOMORROW_BOOKING = Booking("16:30", 30, "João Pereira", "Dr. Haddad", PENDING, "Lost filling")
FRIDAY_BOOKING = Booking("14:30", 45, "Marina Costa", "Dr. Okafor", RESCHEDULED, "Aligner scan")
EARLIER_BOOKING = Booking("16:00", 45, "Marina Costa", "Dr. Yang", CONFIRMED, "Cleaning")


async def seed_appointments(session: AsyncSession, demo: Demo) -> None:
    timezone = ZoneInfo(demo.company.timezone)
    today = demo.now.astimezone(timezone).date()
    professionals = {
        name: Professional(company_id=demo.company.id, name=name) for name in TREATMENTS
    }
    for day, booking in _generate_bookings(today, set(demo.contacts)):
        appointment = Appointment(
            company_id=demo.company.id,
            contact=demo.contacts[booking.contact_name],
            professional=professionals[booking.professional_name],
            start=datetime.combine(day, time.fromisoformat(booking.start_time), timezone),
            duration_min=booking.duration_min,
            status=booking.status,
            notes=booking.notes,
        )
        if appointment.end < demo.now and booking.status != CANCELLED:
            appointment.status = AppointmentStatus.DONE
        session.add(appointment)
    await session.flush()


def _generate_bookings(today: date, contact_names: set[str]) -> Iterator[tuple[date, Booking]]:
    days_until_friday = (FRIDAY_INDEX - today.weekday()) % 7 or 7
    mentioned_bookings = [
        *((today, booking) for booking in TODAY_BOOKINGS),
        (today + timedelta(days=1), TOMORROW_BOOKING),
        (today + timedelta(days=days_until_friday), FRIDAY_BOOKING),
        (today - timedelta(days=12), EARLIER_BOOKING),
    ]
    yield from mentioned_bookings

    other_names = sorted(
        contact_names - {booking.contact_name for _, booking in mentioned_bookings}
    )
    for day_offset in ROUTINE_DAY_OFFSETS:
        day = today + timedelta(days=day_offset)
        for booking in _generate_routine_day(day, other_names):
            yield day, booking


def _generate_routine_day(day: date, contact_names: list[str]) -> Iterator[Booking]:
    random = Random(day.toordinal())
    times = WEEKDAY_TIMES if day.weekday() <= FRIDAY_INDEX else WEEKEND_TIMES
    start_times = random.sample(times, random.randint(3, len(times) - 1))
    names = random.sample(contact_names, len(start_times))
    for start_time, contact_name in zip(start_times, names, strict=True):
        professional_name = random.choice(list(TREATMENTS))
        notes, duration_min = random.choice(list(TREATMENTS[professional_name].items()))
        [status] = random.choices([CONFIRMED, PENDING, RESCHEDULED, CANCELLED], [8, 5, 2, 1])
        yield Booking(start_time, duration_min, contact_name, professional_name, status, notes)
