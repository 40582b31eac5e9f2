"""Keeps a member's availability cleared for as long as a day has an accepted round."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from teeyori.features.availability.service import (
    clear_availability,
    load_slots_by_day,
    set_availability,
)
from teeyori.features.rounds.loaders import has_accepted_round
from teeyori.models.rounds import ClearedAvailability


def clear_day(session: Session, user_id: UUID, day: date, today: date) -> None:
    if slot := clear_availability(session, user_id, day, today):
        session.merge(ClearedAvailability(user_id=user_id, day=day, slot=slot))


def restore_day(session: Session, user_id: UUID, day: date, today: date) -> None:
    """Undo `clear_day` once no accepted round remains. A slot that was marked since is kept."""
    cleared = session.get(ClearedAvailability, (user_id, day))
    if cleared is None or has_accepted_round(session, user_id, day):
        return
    if not load_slots_by_day(session, user_id, first_day=day, last_day=day):
        set_availability(session, user_id, day, cleared.slot, today)
    session.delete(cleared)
