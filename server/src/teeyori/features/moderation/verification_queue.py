"""Reads the pending verification requests, in a constant number of queries per page."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from teeyori.core.age import calculate_age
from teeyori.core.clock import get_japan_day
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.media.urls import Viewer, build_id_image
from teeyori.features.moderation.schemas import PendingVerification
from teeyori.features.moderation.summaries import load_member_summaries
from teeyori.models.profiles import Profile, VerificationState
from teeyori.models.safety import Report, ReportState
from teeyori.models.verification import RejectionReason, VerificationRequest

IS_PENDING = VerificationRequest.state == VerificationState.PENDING


def count_pending_requests(session: Session) -> int:
    return session.scalars(select(func.count()).where(IS_PENDING)).one()


def load_pending_page(
    session: Session, moderator: Viewer, page_request: PageRequest
) -> Page[PendingVerification]:
    requests, next_cursor = load_page(
        session,
        select(VerificationRequest).where(IS_PENDING),
        [VerificationRequest.submitted_at, VerificationRequest.id],
        page_request,
        ascending=True,
    )
    user_ids = [request.user_id for request in requests]
    members = load_member_summaries(session, moderator, user_ids)
    profiles = {
        profile.user_id: profile
        for profile in session.scalars(select(Profile).where(Profile.user_id.in_(user_ids)))
    }
    rejections = load_rejections(session, user_ids)
    report_counts = load_report_counts(session, user_ids)

    def build_item(request: VerificationRequest) -> PendingVerification:
        profile = profiles[request.user_id]
        return PendingVerification(
            id=request.id,
            user_id=request.user_id,
            member=members[request.user_id],
            submitted_at=request.submitted_at,
            birth_date=profile.birth_date,
            age=calculate_age(profile.birth_date, get_japan_day(moderator.now)),
            gender=profile.gender,
            document_url=build_id_image(request.doc_key).url,
            selfie_url=build_id_image(request.selfie_key).url,
            previous_rejections=rejections.get(request.user_id, []),
            report_count=report_counts.get(request.user_id, 0),
        )

    return Page(items=[build_item(request) for request in requests], next_cursor=next_cursor)


def load_rejections(
    session: Session, user_ids: Collection[UUID]
) -> dict[UUID, list[RejectionReason]]:
    rows = session.execute(
        select(VerificationRequest.user_id, VerificationRequest.reason)
        .where(VerificationRequest.user_id.in_(user_ids))
        .order_by(VerificationRequest.submitted_at)
    )
    reasons = defaultdict(list)
    for user_id, reason in rows:
        if reason:
            reasons[user_id].append(reason)
    return reasons


def load_report_counts(session: Session, user_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = session.execute(
        select(Report.target_user_id, func.count())
        .where(Report.target_user_id.in_(user_ids), Report.state != ReportState.DISMISSED)
        .group_by(Report.target_user_id)
    )
    return dict(rows.all())
