"""Copies of reported content, which outlast an edit or a deletion of the original."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from teeyori.core.errors import NotFoundError
from teeyori.features.feed.service import lock_visible_post
from teeyori.features.matches.memberships import MatchNotFoundError, get_visible_membership
from teeyori.features.safety.schemas import (
    EvidenceMessage,
    EvidenceType,
    ReportRequest,
    StoredEvidence,
)
from teeyori.features.visibility.service import get_visible_profile
from teeyori.models.matches import Message
from teeyori.models.media import Upload
from teeyori.models.rounds import Round
from teeyori.models.safety import EvidenceImage, Report

EVIDENCE_MESSAGE_COUNT = 50
# Members are promised deletion within 30 days; the margin covers downtime and backups.
EVIDENCE_RETENTION = timedelta(days=21)


def capture_evidence(session: Session, reporter_id: UUID, request: ReportRequest) -> StoredEvidence:
    """Copy what `request` reports. Raises `NotFoundError` unless the reporter may see it."""
    if request.post_id:
        return capture_post(session, reporter_id, request.target_user_id, request.post_id)
    if request.match_id:
        return capture_conversation(session, reporter_id, request.target_user_id, request.match_id)
    return capture_profile(session, reporter_id, request.target_user_id)


def capture_profile(session: Session, reporter_id: UUID, target_id: UUID) -> StoredEvidence:
    profile = get_visible_profile(session, reporter_id, target_id)
    return StoredEvidence(
        type=EvidenceType.PROFILE,
        nickname=profile.nickname,
        text=profile.bio,
        image_keys=profile.photo_keys,
    )


def capture_post(
    session: Session, reporter_id: UUID, target_id: UUID, post_id: UUID
) -> StoredEvidence:
    post = lock_visible_post(session, reporter_id, post_id)
    if post.author_id != target_id:
        raise NotFoundError("post_not_found", f"postId {post_id} is not a post of user {target_id}")
    return StoredEvidence(type=EvidenceType.POST, text=post.caption, image_keys=post.image_keys)


def capture_conversation(
    session: Session, reporter_id: UUID, target_id: UUID, match_id: UUID
) -> StoredEvidence:
    if get_visible_membership(session, reporter_id, match_id).partner_id != target_id:
        raise MatchNotFoundError(match_id)
    rows = session.execute(
        select(
            Message.sender_id, Message.body, Message.created_at, Round.course, Round.meeting_point
        )
        .outerjoin_from(Message, Round, Round.id == Message.round_id)
        .where(Message.match_id == match_id)
        .order_by(Message.sequence.desc())
        .limit(EVIDENCE_MESSAGE_COUNT)
    ).all()
    messages = [EvidenceMessage.model_validate(row) for row in reversed(rows)]
    return StoredEvidence(type=EvidenceType.CONVERSATION, messages=messages)


def retain_images(session: Session, report_id: UUID, image_keys: list[str]) -> None:
    """Exempt the uploads of `image_keys` from the purge until the evidence expires."""
    stored_keys = session.scalars(
        select(Upload.key).where(Upload.key.in_(image_keys)).with_for_update(read=True)
    ).all()
    session.add_all(EvidenceImage(report_id=report_id, upload_key=key) for key in stored_keys)


def start_evidence_retention(
    session: Session, report_filter: ColumnElement[bool], started_at: datetime
) -> None:
    """Set the expiry of the evidence of the matching reports. An earlier expiry is kept."""
    session.execute(
        update(Report)
        .where(report_filter, Report.evidence.is_not(None), Report.evidence_expires_at.is_(None))
        .values(evidence_expires_at=started_at + EVIDENCE_RETENTION)
    )
