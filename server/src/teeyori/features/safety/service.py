"""Reports and blocks."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Bundle, Session

from teeyori.core.database import lock_users
from teeyori.core.errors import ConflictError
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.likes.rules import require_other_member
from teeyori.features.matches.service import close_match
from teeyori.features.rounds.service import cancel_upcoming_rounds
from teeyori.features.safety.evidence import (
    capture_evidence,
    retain_images,
    start_evidence_retention,
)
from teeyori.features.safety.schemas import BlockedMember, ReportRequest
from teeyori.features.visibility.service import MemberNotFoundError
from teeyori.models.profiles import Profile
from teeyori.models.safety import Block, Report
from teeyori.models.users import User, UserRole, UserStatus

REPORT_INTERVAL = timedelta(hours=24)


def get_member(session: Session, user_id: UUID) -> User:
    """Return the account of a member, whatever its status and visibility."""
    user = session.get(User, user_id)
    if user is None or user.role is not UserRole.MEMBER:
        raise MemberNotFoundError(user_id)
    return user


def create_report(
    session: Session, reporter_id: UUID, request: ReportRequest, now: datetime
) -> Report:
    target_id = request.target_user_id
    require_other_member(reporter_id, target_id)
    lock_users(session, reporter_id, target_id)
    require_no_recent_report(session, reporter_id, target_id, now)
    evidence = capture_evidence(session, reporter_id, request)
    report = Report(
        reporter_id=reporter_id,
        target_user_id=target_id,
        post_id=request.post_id,
        reason=request.reason,
        note=request.note or None,
        evidence=evidence.model_dump(mode="json"),
        created_at=now,
    )
    session.add(report)
    session.flush()
    retain_images(session, report.id, evidence.image_keys)
    # A conversation can be reported after the partner has deleted the account.
    if deleted_at := get_member(session, target_id).deleted_at:
        start_evidence_retention(session, Report.id == report.id, deleted_at)
    return report


def require_no_recent_report(
    session: Session, reporter_id: UUID, target_id: UUID, now: datetime
) -> None:
    has_recent_report = exists().where(
        Report.reporter_id == reporter_id,
        Report.target_user_id == target_id,
        Report.created_at > now - REPORT_INTERVAL,
    )
    if session.scalar(select(has_recent_report)):
        raise ConflictError(
            "already_reported", f"the caller reported targetUserId {target_id} within 24 hours"
        )


def create_block(session: Session, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    """Hide two members from each other, close their match and cancel their rounds.

    It succeeds for a hidden member too, because a refusal would reveal that member's own block.
    """
    require_other_member(blocker_id, blocked_id)
    lock_users(session, blocker_id, blocked_id)
    get_member(session, blocked_id)
    if session.get(Block, (blocker_id, blocked_id)):
        return
    cancel_upcoming_rounds(session, blocker_id, now, partner_id=blocked_id)
    close_match(session, blocker_id, blocked_id, now)
    session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now))


def delete_block(session: Session, blocker_id: UUID, blocked_id: UUID) -> None:
    session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def load_block_page(
    session: Session, blocker_id: UUID, page_request: PageRequest
) -> Page[BlockedMember]:
    columns = Bundle[object](
        "blocked_member", Profile.user_id, Profile.nickname, Block.created_at.label("blocked_at")
    )
    statement = (
        select(columns)
        .join_from(Block, Profile, Profile.user_id == Block.blocked_id)
        .where(Block.blocker_id == blocker_id, Profile.account_status != UserStatus.DELETED)
    )
    rows, next_cursor = load_page(
        session, statement, [Block.created_at, Block.blocked_id], page_request
    )
    return Page(items=[BlockedMember.model_validate(row) for row in rows], next_cursor=next_cursor)
