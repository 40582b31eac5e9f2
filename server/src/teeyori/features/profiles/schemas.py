from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.core.text import Text
from teeyori.features.availability.schemas import AvailableDay
from teeyori.features.media.schemas import OwnPhoto, Photo, UploadKey
from teeyori.features.profiles.contact_details import contains_contact_details
from teeyori.models.profiles import Gender, Purpose, SkillLevel, VerificationState, Visibility
from teeyori.models.users import UserRole

MIN_AVERAGE_SCORE = 60
MAX_AVERAGE_SCORE = 150


def refuse_contact_details(text: str) -> str:
    if contains_contact_details(text):
        raise PydanticCustomError(
            "contact_details",
            "Text should contain no phone number, e-mail address, URL or messenger ID",
        )
    return text


# The JIS codes "01" to "47".
Prefecture = Annotated[str, StringConstraints(pattern=r"^(0[1-9]|[1-3][0-9]|4[0-7])$")]
AverageScore = Annotated[int, Field(ge=MIN_AVERAGE_SCORE, le=MAX_AVERAGE_SCORE)]
# Place it after the length limit, which bounds the cost of the search.
NoContactDetails = AfterValidator(refuse_contact_details)


class Relationship(StrEnum):
    NONE = "none"
    LIKED = "liked"
    LIKES_YOU = "likes_you"
    MATCHED = "matched"


class ProfileRequest(RequestModel):
    nickname: Annotated[Text, Field(min_length=2, max_length=20), NoContactDetails]
    gender: Gender
    birth_date: date
    prefecture: Prefecture
    skill_level: SkillLevel
    average_score: AverageScore | None = None
    years_playing: Annotated[int, Field(ge=0, le=80)]
    purposes: Annotated[list[Purpose], Field(min_length=1)]
    bio: Annotated[Text, Field(max_length=500), NoContactDetails] = ""
    photo_keys: Annotated[list[UploadKey], Field(min_length=1, max_length=6)]


class VisibilityRequest(RequestModel):
    visibility: Visibility


class ProfileSummary(ResponseModel):
    """A member in a list row. `prefecture` and `photo` are null if the member is hidden."""

    user_id: UUID
    nickname: str
    is_verified: bool
    prefecture: str | None
    photo: Photo | None


class ProfileFields(ResponseModel):
    """The stored values that everyone who may see a profile receives."""

    user_id: UUID
    nickname: str
    gender: Gender
    prefecture: str
    skill_level: SkillLevel
    average_score: int | None
    years_playing: int
    purposes: list[Purpose]
    bio: str
    is_verified: bool


class PublicProfile(ProfileFields):
    age: int
    photos: list[Photo]
    overlapping_days: list[AvailableDay]
    relationship: Relationship
    match_id: UUID | None


class OwnProfile(ProfileFields):
    age: int
    photos: list[OwnPhoto]
    birth_date: date
    verification: VerificationState
    visibility: Visibility


class Account(ResponseModel):
    id: UUID
    email: str
    role: UserRole
    signup_birth_date: date | None
    profile: OwnProfile | None = None
