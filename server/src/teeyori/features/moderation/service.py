"""Moderators' decisions. Each is audited, and a second decision on one item is a conflict."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from teeyori.core.errors import ConflictError, InvalidInputError, NotFoundError
from teeyori.features.auth.sessions import revoke_user_sessions
from teeyori.features.feed.service import remove_post
from teeyori.features.media.urls import Viewer
from teeyori.features.moderation import audit_log
from teeyori.features.moderation.report_queue import IS_OPEN
from teeyori.features.moderation.schemas import ReportAction
from teeyori.features.rounds.service import cancel_upcoming_rounds, lock_user_and_round_partners
from teeyori.features.safety.evidence import start_evidence_retention
from teeyori.features.safety.service import get_member
from teeyori.features.verification.service import approve_request, reject_request
from teeyori.models.audit import AuditAction
from teeyori.models.safety import Report, ReportState
from teeyori.models.users import User, UserStatus
from teeyori.models.verification import RejectionReason


def approve_verification(session: Session, moderator: Viewer, request_id: UUID) -> None:
    user_id = approve_request(session, request_id, moderator.id, moderator.now).user_id
    audit_log.add_entry(session, moderator, AuditAction.APPROVE_VERIFICATION, user_id)


def reject_verification(
    session: Session, moderator: Viewer, request_id: UUID, reason: RejectionReason
) -> None:
    user_id = reject_request(session, request_id, moderator.id, reason, moderator.now).user_id
    audit_log.add_entry(session, moderator, AuditAction.REJECT_VERIFICATION, user_id, reason.value)


def resolve_report(
    session: Session, moderator: Viewer, report_id: UUID, action: ReportAction
) -> None:
    """Apply `action`, and resolve the open reports that it settles.

    A suspension settles all of the target's reports, and a removal all reports of that post. A
    dismissal settles only `report_id`, so that no report is dismissed unread.
    """
    report = lock_open_report(session, report_id, moderator.now)
    target_id = report.target_user_id
    match action:
        case ReportAction.SUSPEND:
            apply_suspension(session, lock_member(session, target_id, moderator.now), moderator.now)
        case ReportAction.REMOVE_POST:
            remove_post(session, get_post_id(report))
            has_same_post = (Report.target_user_id == target_id) & (
                Report.post_id == report.post_id
            )
            close_reports(session, has_same_post, ReportState.ACTIONED, moderator.now)
        case ReportAction.DISMISS:
            close_reports(session, Report.id == report_id, ReportState.DISMISSED, moderator.now)
    audit_log.add_entry(session, moderator, AuditAction(action), target_id, report.reason.value)


def lock_open_report(session: Session, report_id: UUID, now: datetime) -> Report:
    """Lock the target of `report_id`, and return the report as it is under that lock."""
    report = session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report_not_found", f"report {report_id} does not exist")
    lock_user_and_round_partners(session, report.target_user_id, now)
    session.refresh(report)
    if report.state is not ReportState.OPEN:
        raise ConflictError("already_decided", f"report {report_id} is already {report.state}")
    return report


def get_post_id(report: Report) -> UUID:
    if report.post_id is None:
        raise InvalidInputError(
            "report_has_no_post",
            f"action remove_post needs a postId, and report {report.id} has none",
            field="action",
        )
    return report.post_id


def close_reports(
    session: Session, report_filter: ColumnElement[bool], state: ReportState, now: datetime
) -> None:
    start_evidence_retention(session, report_filter & IS_OPEN, now)
    session.execute(update(Report).where(report_filter, IS_OPEN).values(state=state))


def suspend_member(session: Session, moderator: Viewer, user_id: UUID) -> None:
    user = lock_member(session, user_id, moderator.now)
    require_status(user, UserStatus.ACTIVE)
    apply_suspension(session, user, moderator.now)
    audit_log.add_entry(session, moderator, AuditAction.SUSPEND, user_id)


def reinstate_member(session: Session, moderator: Viewer, user_id: UUID) -> None:
    user = lock_member(session, user_id, moderator.now)
    require_status(user, UserStatus.SUSPENDED)
    user.status = UserStatus.ACTIVE
    audit_log.add_entry(session, moderator, AuditAction.REINSTATE, user_id)


def lock_member(session: Session, user_id: UUID, now: datetime) -> User:
    """Lock and return a member whose status a moderator may change."""
    lock_user_and_round_partners(session, user_id, now)
    user = get_member(session, user_id)
    if user.status is UserStatus.DELETED:
        raise ConflictError("account_deleted", f"user {user_id} has deleted the account")
    return user


def require_status(user: User, expected_status: UserStatus) -> None:
    if user.status is not expected_status:
        raise ConflictError("already_decided", f"user {user.id} is already {user.status}")


def apply_suspension(session: Session, user: User, now: datetime) -> None:
    cancel_upcoming_rounds(session, user.id, now)
    user.status = UserStatus.SUSPENDED
    revoke_user_sessions(session, user.id)
    close_reports(session, Report.target_user_id == user.id, ReportState.ACTIONED, now)
