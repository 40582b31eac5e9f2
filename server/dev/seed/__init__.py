"""Sample data, created through the features' services, with dates relative to today."""

from sqlalchemy import select

from dev.seed.accounts import seed_member_accounts, seed_moderator
from dev.seed.availability import seed_availability
from dev.seed.billing import seed_subscriptions
from dev.seed.feed import seed_posts
from dev.seed.likes import seed_likes
from dev.seed.matches import seed_matches
from dev.seed.media import convert_sample_images
from dev.seed.profiles import seed_profiles
from dev.seed.reports import seed_reports
from dev.seed.rounds import seed_rounds
from dev.seed.verification import seed_verification
from teeyori.core.context import Context
from teeyori.models.users import User, UserRole

SEED_FUNCTIONS = (
    seed_profiles,
    seed_verification,
    seed_availability,
    seed_subscriptions,
    seed_likes,
    seed_matches,
    seed_posts,
    seed_rounds,
    seed_reports,
)


def seed_database(context: Context) -> None:
    """Add the sample data, unless the database already has a member."""
    with context.database.begin_read() as session:
        if session.scalar(select(User.id).filter_by(role=UserRole.MEMBER).limit(1)):
            return
    # The slow step precedes every write, so that interrupting it leaves no partial sample data.
    convert_sample_images()
    seed_moderator(context)
    user_ids = seed_member_accounts(context)
    for seed_function in SEED_FUNCTIONS:
        seed_function(context, user_ids)
