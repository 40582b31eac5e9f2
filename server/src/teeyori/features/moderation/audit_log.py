"""Writes and reads the audit log."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.media.urls import Viewer
from teeyori.features.moderation.schemas import AuditRecord
from teeyori.features.moderation.summaries import load_member_summaries
from teeyori.models.audit import AuditAction, AuditEntry

RECENT_DECISION_COUNT = 50


def add_entry(
    session: Session,
    moderator: Viewer,
    action: AuditAction,
    target_id: UUID,
    detail: str | None = None,
) -> None:
    session.add(
        AuditEntry(
            actor_id=moderator.id,
            action=action,
            target_user_id=target_id,
            detail=detail,
            created_at=moderator.now,
        )
    )


def load_record_page(
    session: Session, moderator: Viewer, action: AuditAction | None, page_request: PageRequest
) -> Page[AuditRecord]:
    statement = select(AuditEntry)
    if action:
        statement = statement.where(AuditEntry.action == action)
    entries, next_cursor = load_page(
        session, statement, [AuditEntry.created_at, AuditEntry.id], page_request
    )
    return Page(items=load_records(session, moderator, entries), next_cursor=next_cursor)


def load_recent_decisions(
    session: Session, moderator: Viewer, target_id: UUID
) -> list[AuditRecord]:
    entries = session.scalars(
        select(AuditEntry)
        .where(
            AuditEntry.target_user_id == target_id, AuditEntry.action != AuditAction.READ_ID_IMAGE
        )
        .order_by(AuditEntry.created_at.desc())
        .limit(RECENT_DECISION_COUNT)
    )
    return load_records(session, moderator, entries.all())


def load_records(
    session: Session, moderator: Viewer, entries: Sequence[AuditEntry]
) -> list[AuditRecord]:
    user_ids = {entry.actor_id for entry in entries} | {entry.target_user_id for entry in entries}
    users = load_member_summaries(session, moderator, user_ids)
    return [
        AuditRecord(
            id=entry.id,
            action=entry.action,
            detail=entry.detail,
            moderator_email=users[entry.actor_id].email,
            member=users[entry.target_user_id],
            created_at=entry.created_at,
        )
        for entry in entries
    ]
