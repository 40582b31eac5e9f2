"""A member's own account and profile."""

from sqlalchemy.orm import Session

from teeyori.core.age import calculate_age, require_adult
from teeyori.core.clock import get_japan_day
from teeyori.core.database import lock_users
from teeyori.core.errors import ConflictError
from teeyori.features.media.service import attach_uploads, release_uploads
from teeyori.features.media.urls import Viewer, build_own_photo
from teeyori.features.profiles.schemas import Account, OwnProfile, ProfileFields, ProfileRequest
from teeyori.models.media import UploadType
from teeyori.models.profiles import Profile, VerificationState, Visibility
from teeyori.models.users import User

IDENTITY_LOCKING_STATES = (VerificationState.PENDING, VerificationState.APPROVED)


def load_account(session: Session, viewer: Viewer) -> Account:
    account = Account.model_validate(session.get_one(User, viewer.id))
    if profile := session.get(Profile, viewer.id):
        account.profile = build_own_profile(viewer, profile)
    return account


def save_profile(session: Session, viewer: Viewer, request: ProfileRequest) -> OwnProfile:
    """Create or replace the profile of `viewer`, and release the photos that it no longer uses."""
    require_adult(request.birth_date, get_japan_day(viewer.now))
    lock_users(session, viewer.id)
    if stored_profile := session.get(Profile, viewer.id):
        require_unlocked_identity(stored_profile, request)
        removed_keys = set(stored_profile.photo_keys) - set(request.photo_keys)
        release_uploads(session, removed_keys, expires_at=viewer.now)
    attach_uploads(session, viewer, request.photo_keys, UploadType.PROFILE, field="photoKeys")
    profile = session.merge(Profile(user_id=viewer.id, last_active_at=viewer.now, **dict(request)))
    session.flush()
    return build_own_profile(viewer, profile)


def require_unlocked_identity(profile: Profile, request: ProfileRequest) -> None:
    """Refuse to change a value that a moderator is checking, or has checked, against the ID."""
    if profile.verification not in IDENTITY_LOCKING_STATES:
        return
    is_changed_by_field = {
        "gender": request.gender != profile.gender,
        "birthDate": request.birth_date != profile.birth_date,
    }
    for field, is_changed in is_changed_by_field.items():
        if is_changed:
            raise ConflictError(
                "identity_locked",
                f"{field} cannot change while verification is {profile.verification}",
                field=field,
            )


def set_visibility(session: Session, viewer: Viewer, visibility: Visibility) -> OwnProfile:
    profile = session.get_one(Profile, viewer.id)
    profile.visibility = visibility
    return build_own_profile(viewer, profile)


def build_own_profile(viewer: Viewer, profile: Profile) -> OwnProfile:
    return OwnProfile(
        **dict(ProfileFields.model_validate(profile)),
        age=calculate_age(profile.birth_date, get_japan_day(viewer.now)),
        photos=[build_own_photo(viewer, key) for key in profile.photo_keys],
        birth_date=profile.birth_date,
        verification=profile.verification,
        visibility=profile.visibility,
    )
