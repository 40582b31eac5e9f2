"""Reads and edits calendars. Every edit also rebuilds the masks on the member's profile."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.features.availability.masks import build_mask_columns
from teeyori.features.availability.rules import get_last_overlap_day, intersect_slots
from teeyori.features.availability.schemas import AvailableDay
from teeyori.models.availability import Availability, Slot
from teeyori.models.profiles import Profile

# Built once, because every list of profiles runs them.
DAY_RANGE_QUERY = (
    select(Availability.day, Availability.slot)
    .where(
        Availability.user_id == bindparam("user_id"),
        Availability.day.between(bindparam("first_day"), bindparam("last_day")),
    )
    .order_by(Availability.day)
)
MEMBER_DAYS_QUERY = (
    select(Availability.user_id, Availability.day, Availability.slot)
    .where(Availability.user_id.in_(bindparam("user_ids")), Availability.day.in_(bindparam("days")))
    .order_by(Availability.day)
)


def load_slots_by_day(
    session: Session, user_id: UUID, first_day: date = date.min, last_day: date = date.max
) -> dict[date, Slot]:
    """Return the marked days of `user_id` from `first_day` through `last_day`, in date order."""
    parameters = {"user_id": user_id, "first_day": first_day, "last_day": last_day}
    return dict(session.execute(DAY_RANGE_QUERY, parameters).all())


def load_overlapping_days(
    session: Session, viewer_id: UUID, user_ids: Collection[UUID], today: date
) -> dict[UUID, list[AvailableDay]]:
    """Return, for each of `user_ids`, the slots shared with `viewer_id` in the next 30 days."""
    viewer_slots = load_slots_by_day(session, viewer_id, today, get_last_overlap_day(today))
    parameters = {"user_ids": list(user_ids), "days": list(viewer_slots)}
    rows = session.execute(MEMBER_DAYS_QUERY, parameters).all()
    overlapping_days: dict[UUID, list[AvailableDay]] = {user_id: [] for user_id in user_ids}
    for user_id, day, slot in rows:
        if shared_slot := intersect_slots(viewer_slots[day], slot):
            overlapping_days[user_id].append(AvailableDay(day=day, slot=shared_slot))
    return overlapping_days


def set_availability(session: Session, user_id: UUID, day: date, slot: Slot, today: date) -> None:
    lock_users(session, user_id)
    session.merge(Availability(user_id=user_id, day=day, slot=slot))
    refresh_calendar(session, user_id, today)


def clear_availability(session: Session, user_id: UUID, day: date, today: date) -> Slot | None:
    """Unmark `day`, and return the slot that it had."""
    lock_users(session, user_id)
    cleared_slot = session.scalar(
        delete(Availability).filter_by(user_id=user_id, day=day).returning(Availability.slot)
    )
    refresh_calendar(session, user_id, today)
    return cleared_slot


def refresh_calendar(session: Session, user_id: UUID, today: date) -> None:
    """Delete the past days of `user_id` and rebuild the masks. Call `lock_users` first."""
    session.execute(
        delete(Availability).where(Availability.user_id == user_id, Availability.day < today)
    )
    mask_columns = build_mask_columns(load_slots_by_day(session, user_id, today), today)
    session.execute(update(Profile).filter_by(user_id=user_id).values(mask_columns))
