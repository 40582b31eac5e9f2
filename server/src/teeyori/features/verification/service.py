"""Identity verification. `Profile.verification` is the state of the member's latest request."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.core.errors import ConflictError, NotFoundError
from teeyori.features.media.service import attach_uploads, release_uploads
from teeyori.features.media.urls import Viewer
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_account_update, queue_notification
from teeyori.features.verification.schemas import VerificationStatus
from teeyori.models.media import UploadType
from teeyori.models.profiles import Profile, VerificationState
from teeyori.models.verification import RejectionReason, VerificationRequest

# Members are promised deletion within 72 hours of the decision; the margin covers downtime.
ID_IMAGE_RETENTION = timedelta(hours=48)


def load_status(session: Session, user_id: UUID) -> VerificationStatus:
    state = session.get_one(Profile, user_id).verification
    latest_request = session.scalar(
        select(VerificationRequest)
        .where(VerificationRequest.user_id == user_id)
        .order_by(VerificationRequest.decided_at.desc().nulls_first())
        .limit(1)
    )
    if latest_request is None:
        return VerificationStatus(state=state)
    return VerificationStatus.model_validate(latest_request)


def submit_request(
    session: Session, viewer: Viewer, doc_key: str, selfie_key: str
) -> VerificationRequest:
    lock_users(session, viewer.id)
    profile = session.get_one(Profile, viewer.id)
    if profile.verification is VerificationState.PENDING:
        raise ConflictError("verification_pending", f"user {viewer.id} has a pending request")
    if profile.is_verified:
        raise ConflictError("already_verified", f"user {viewer.id} is already verified")
    attach_uploads(session, viewer, [doc_key], UploadType.DOCUMENT, field="docKey")
    attach_uploads(session, viewer, [selfie_key], UploadType.SELFIE, field="selfieKey")
    request = VerificationRequest(
        user_id=viewer.id, doc_key=doc_key, selfie_key=selfie_key, submitted_at=viewer.now
    )
    session.add(request)
    profile.verification = VerificationState.PENDING
    session.flush()
    queue_account_update(session, viewer.id)
    return request


def approve_request(
    session: Session, request_id: UUID, reviewer_id: UUID, now: datetime
) -> VerificationRequest:
    request = record_decision(session, request_id, reviewer_id, VerificationState.APPROVED, now)
    queue_notification(session, request.user_id, NotificationEvent.VERIFICATION_APPROVED)
    return request


def reject_request(
    session: Session, request_id: UUID, reviewer_id: UUID, reason: RejectionReason, now: datetime
) -> VerificationRequest:
    request = record_decision(session, request_id, reviewer_id, VerificationState.REJECTED, now)
    request.reason = reason
    queue_notification(session, request.user_id, NotificationEvent.VERIFICATION_REJECTED)
    return request


def record_decision(
    session: Session, request_id: UUID, reviewer_id: UUID, state: VerificationState, now: datetime
) -> VerificationRequest:
    """Move a pending request and its profile to `state`. A second decision is a conflict."""
    request = lock_request(session, request_id)
    if request.state is not VerificationState.PENDING:
        raise ConflictError(
            "already_decided", f"verification request {request_id} is already {request.state}"
        )
    request.state = state
    request.reviewer_id = reviewer_id
    request.decided_at = now
    session.get_one(Profile, request.user_id).verification = state
    release_uploads(
        session, [request.doc_key, request.selfie_key], expires_at=now + ID_IMAGE_RETENTION
    )
    queue_account_update(session, request.user_id)
    return request


def lock_request(session: Session, request_id: UUID) -> VerificationRequest:
    """Lock the member who submitted `request_id`, and then read the request."""
    user_ids = session.scalars(
        select(VerificationRequest.user_id).where(VerificationRequest.id == request_id)
    )
    lock_users(session, *user_ids)
    request = session.get(VerificationRequest, request_id, populate_existing=True)
    if request is None:
        raise NotFoundError(
            "verification_not_found", f"verification request {request_id} does not exist"
        )
    return request
