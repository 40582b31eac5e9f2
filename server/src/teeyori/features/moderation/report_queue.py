"""Reads reports for moderators, in a constant number of queries per page."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import Session, aliased

from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.media.urls import Viewer, build_photo
from teeyori.features.moderation.schemas import Evidence, ReportDetail, ReportGroup
from teeyori.features.moderation.summaries import load_member_summaries
from teeyori.features.safety.schemas import StoredEvidence
from teeyori.models.safety import Report, ReportReason, ReportState

OtherReport = aliased(Report, name="other_report")

IS_OPEN = Report.state == ReportState.OPEN
HAS_OLDER_OPEN_REPORT = exists().where(
    OtherReport.target_user_id == Report.target_user_id,
    OtherReport.state == ReportState.OPEN,
    tuple_(OtherReport.created_at, OtherReport.id) < tuple_(Report.created_at, Report.id),
)
SORT_COLUMNS = (Report.created_at, Report.id)


def count_open_reports(session: Session) -> int:
    return session.scalars(select(func.count()).where(IS_OPEN)).one()


def load_group_page(
    session: Session, moderator: Viewer, page_request: PageRequest
) -> Page[ReportGroup]:
    statement = select(Report).where(IS_OPEN, ~HAS_OLDER_OPEN_REPORT)
    oldest_reports, next_cursor = load_page(
        session, statement, SORT_COLUMNS, page_request, ascending=True
    )
    target_ids = [report.target_user_id for report in oldest_reports]
    members = load_member_summaries(session, moderator, target_ids)
    reason_counts = load_reason_counts(session, target_ids)
    groups = [
        ReportGroup(
            id=report.id,
            target_user_id=report.target_user_id,
            member=members[report.target_user_id],
            created_at=report.created_at,
            report_count=reason_counts[report.target_user_id].total(),
            reasons=[reason for reason, _ in reason_counts[report.target_user_id].most_common()],
        )
        for report in oldest_reports
    ]
    return Page(items=groups, next_cursor=next_cursor)


def load_reason_counts(
    session: Session, target_ids: Collection[UUID]
) -> dict[UUID, Counter[ReportReason]]:
    rows = session.execute(
        select(Report.target_user_id, Report.reason, func.count())
        .where(Report.target_user_id.in_(target_ids), IS_OPEN)
        .group_by(Report.target_user_id, Report.reason)
    )
    counts = {target_id: Counter[ReportReason]() for target_id in target_ids}
    for target_id, reason, count in rows:
        counts[target_id][reason] = count
    return counts


def load_report_page(
    session: Session,
    moderator: Viewer,
    target_id: UUID,
    page_request: PageRequest,
    *,
    is_resolved: bool,
) -> Page[ReportDetail]:
    statement = select(Report).where(
        Report.target_user_id == target_id, ~IS_OPEN if is_resolved else IS_OPEN
    )
    reports, next_cursor = load_page(
        session, statement, SORT_COLUMNS, page_request, ascending=not is_resolved
    )
    reporter_ids = {report.reporter_id for report in reports}
    reporters = load_member_summaries(session, moderator, reporter_ids)
    details = [
        ReportDetail(
            id=report.id,
            target_user_id=target_id,
            reporter=reporters[report.reporter_id],
            post_id=report.post_id,
            reason=report.reason,
            note=report.note,
            state=report.state,
            evidence=build_evidence(moderator, report),
            created_at=report.created_at,
        )
        for report in reports
    ]
    return Page(items=details, next_cursor=next_cursor)


def build_evidence(moderator: Viewer, report: Report) -> Evidence | None:
    if report.evidence is None:
        return None
    evidence = StoredEvidence.model_validate(report.evidence)
    images = [build_photo(moderator, key) for key in evidence.image_keys]
    return Evidence(**evidence.model_dump(exclude={"image_keys"}), images=images)
