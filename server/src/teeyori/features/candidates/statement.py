"""The ranking rule in SQL. It is built once, because building takes as long as a typical run."""

from sqlalchemy import (
    Boolean,
    ColumnElement,
    and_,
    bindparam,
    case,
    distinct,
    func,
    literal,
    or_,
    select,
    union_all,
)

from teeyori.features.candidates.overlap import build_overlap_mask, count_set_bits
from teeyori.features.candidates.rules import (
    HIDING_REPORTER_COUNT,
    POINTS_PER_OVERLAPPING_DAY,
    SAME_PREFECTURE_POINTS,
    SKILL_INDEXES,
)
from teeyori.features.visibility.service import IS_PROFILE_VISIBLE, PARTNER_IDS, VIEWER_ID
from teeyori.models.likes import Like, Skip
from teeyori.models.profiles import Profile, VerificationState
from teeyori.models.safety import Report, ReportState


def build_optional_filter(flag_name: str, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return or_(~bindparam(flag_name, type_=Boolean), and_(*conditions))


OVERLAP_COUNT = count_set_bits(
    build_overlap_mask(bindparam("viewer_am_mask"), bindparam("viewer_pm_mask"))
).label("overlap_count")
PREFECTURE_POINTS = case(
    (Profile.prefecture == bindparam("viewer_prefecture"), SAME_PREFECTURE_POINTS), else_=0
)
SKILL_DISTANCE = func.abs(
    case(SKILL_INDEXES, value=Profile.skill_level) - bindparam("viewer_skill_index")
)
AFFINITY = PREFECTURE_POINTS - SKILL_DISTANCE
SCORE = (POINTS_PER_OVERLAPPING_DAY * OVERLAP_COUNT + AFFINITY).label("score")

EXCLUDED_IDS = union_all(
    select(Like.to_id).where(Like.from_id == VIEWER_ID),
    select(Skip.to_id).where(Skip.from_id == VIEWER_ID, Skip.until > bindparam("now")),
    PARTNER_IDS,
    select(Report.target_user_id)
    .where(Report.state == ReportState.OPEN)
    .group_by(Report.target_user_id)
    .having(func.count(distinct(Report.reporter_id)) >= HIDING_REPORTER_COUNT),
)

RANKING_STATEMENT = (
    select(Profile.user_id, OVERLAP_COUNT, SCORE, Profile.last_active_at)
    .where(
        # These four select ranges of `ix_profiles_ranking`.
        Profile.prefecture.in_(bindparam("prefectures")),
        Profile.skill_level.in_(bindparam("skill_levels")),
        Profile.gender.in_(bindparam("genders")),
        Profile.marked_day_count >= bindparam("min_overlap_count"),
        # SQLite evaluates the others in order, so the cheapest come first.
        build_optional_filter(
            "has_age_filter",
            Profile.birth_date > bindparam("born_after"),
            Profile.birth_date <= bindparam("born_on_or_before"),
        ),
        build_optional_filter(
            "has_score_filter",
            Profile.average_score >= bindparam("average_score_min"),
            Profile.average_score <= bindparam("average_score_max"),
        ),
        build_optional_filter(
            "has_purpose_filter", Profile.purposes.bitwise_and(bindparam("purposes")) != literal(0)
        ),
        build_optional_filter(
            "has_day_filter",
            build_overlap_mask(bindparam("day_am_mask"), bindparam("day_pm_mask")) != 0,
        ),
        build_optional_filter(
            "has_verification_filter", Profile.verification == VerificationState.APPROVED
        ),
        bindparam("min_overlap_count") <= OVERLAP_COUNT,
        Profile.user_id != VIEWER_ID,
        Profile.user_id.not_in(EXCLUDED_IDS),
        IS_PROFILE_VISIBLE,
    )
    .order_by(SCORE.desc(), Profile.last_active_at.desc(), Profile.user_id)
    .limit(bindparam("limit"))
)
