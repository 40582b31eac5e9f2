from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teeyori.core.clock import JAPAN_TIMEZONE
from teeyori.core.schemas import RequestModel, SocketPayload
from teeyori.core.text import Text
from teeyori.features.matches.rules import can_read_messages
from teeyori.features.profiles.schemas import ProfileSummary
from teeyori.models.profiles import Profile
from teeyori.models.rounds import CostSplit, Round, RoundState, RoundType

MAX_LOCATION_LENGTH = 60


class RoundProposal(RequestModel):
    day: date
    tee_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="Japan time.")
    course: Annotated[Text, Field(min_length=1, max_length=MAX_LOCATION_LENGTH)]
    type: RoundType = RoundType.EIGHTEEN_HOLES
    meeting_point: Annotated[Text, Field(max_length=MAX_LOCATION_LENGTH)] | None = None
    cost_split: CostSplit = CostSplit.EACH_PAYS_OWN


class RoundAcceptance(RequestModel):
    confirm_same_day: bool = Field(
        default=False, description="Accept even if the member has another round on that day."
    )


class RoundResponse(SocketPayload):
    """A round, and the payload of `round:updated`.

    The fields from `day` to `costSplit` are message content: null until the viewer is verified.
    """

    id: UUID
    match_id: UUID
    proposer_id: UUID
    invitee_id: UUID
    state: RoundState
    is_past: bool = Field(description="Whether the tee time has passed, which makes `state` final.")
    day: date | None = None
    tee_time: str | None = Field(default=None, description="`HH:MM` in Japan time.")
    course: str | None = None
    type: RoundType | None = None
    meeting_point: str | None = Field(default=None, description="Null means the clubhouse.")
    cost_split: CostSplit | None = None


class UpcomingRound(RoundResponse):
    partner: ProfileSummary


def build_round_response(
    golf_round: Round, viewer_profile: Profile, now: datetime
) -> RoundResponse:
    response = RoundResponse(
        id=golf_round.id,
        match_id=golf_round.match_id,
        proposer_id=golf_round.proposer_id,
        invitee_id=golf_round.invitee_id,
        state=golf_round.state,
        is_past=golf_round.starts_at <= now,
    )
    if can_read_messages(viewer_profile.verification):
        local_start = golf_round.starts_at.astimezone(JAPAN_TIMEZONE)
        response.day = local_start.date()
        response.tee_time = f"{local_start:%H:%M}"
        response.course = golf_round.course
        response.type = golf_round.type
        response.meeting_point = golf_round.meeting_point
        response.cost_split = golf_round.cost_split
    return response
