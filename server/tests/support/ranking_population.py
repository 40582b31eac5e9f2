"""Random members, stored both in the database and as `ModelMember` objects.

Each attribute has few possible values, so that ties and boundary values are frequent.
"""

from datetime import timedelta
from itertools import permutations
from uuid import UUID

from teeyori.core.clock import get_japan_instant
from teeyori.features.availability.service import clear_availability, set_availability
from teeyori.features.matches.service import create_match
from teeyori.models.availability import Slot
from teeyori.models.likes import Like, Skip
from teeyori.models.profiles import Gender, Profile, Purpose, SkillLevel
from teeyori.models.safety import Block, Report
from teeyori.models.users import User
from tests.support.fakes import NOW
from tests.support.ranking_model import ModelMember

MEMBER_COUNT = 60
DAY_COUNT = 100
PREFECTURES = ["13", "14", "27"]
AGES = [25, 30, 35, 80]
AVERAGE_SCORES = [60, 90, 100, 150]


def create_population(session, random, first_day):
    days = [first_day + timedelta(days=offset) for offset in range(DAY_COUNT)]
    members = [draw_member(random, days) for _ in range(MEMBER_COUNT)]
    for member in members:
        insert_member(session, member)
        for _ in range(random.choice([0, 10, 20, 40])):
            edit_calendar(session, random, member, today=first_day)
    for member, target in permutations(members, 2):
        add_interactions(session, random, member, target, days)
    return members


def draw_member(random, days):
    return ModelMember(
        id=UUID(int=random.getrandbits(128)),
        status=random.choice(["active"] * 20 + ["suspended", "deleted"]),
        gender=random.choice(list(Gender)),
        birth_date=random.choice(days) - timedelta(days=365.25 * random.choice(AGES)),
        prefecture=random.choice(PREFECTURES),
        skill_level=random.choice(list(SkillLevel)),
        average_score=random.choice([None, *AVERAGE_SCORES]),
        purposes=random.sample(list(Purpose), random.randint(1, 3)),
        verification=random.choice(["approved"] * 5 + ["none", "pending", "rejected"]),
        visibility=random.choice(["everyone"] * 8 + ["verified_only", "paused"]),
        last_active_at=NOW - timedelta(hours=random.randint(0, 3)),
    )


def insert_member(session, member):
    session.add(User(id=member.id, status=member.status, created_at=NOW))
    session.flush()
    columns = {name: value for name, value in vars(member).items() if name in Profile.__table__.c}
    session.add(
        Profile(
            user_id=member.id,
            account_status=member.status,
            nickname="Misaki",
            years_playing=5,
            bio="",
            photo_keys=[],
            **columns,
        )
    )


def edit_calendar(session, random, member, today):
    """Mark, change or unmark one day through the service, which maintains the masks."""
    day = today + timedelta(days=random.randrange(DAY_COUNT))
    slot = random.choice([*Slot, Slot.FULL, None])
    member.slots_by_day[day] = slot
    if slot:
        set_availability(session, member.id, day, slot, today)
    else:
        clear_availability(session, member.id, day, today)


def add_interactions(session, random, member, target, days):
    if random.random() < 0.08:
        session.add(Like(from_id=member.id, to_id=target.id, created_at=NOW))
        member.liked_ids.add(target.id)
    if random.random() < 0.08:
        until = get_japan_instant(random.choice(days))
        session.add(Skip(from_id=member.id, to_id=target.id, until=until))
        member.skip_expiries[target.id] = until
    if random.random() < 0.02:
        session.add(Block(blocker_id=member.id, blocked_id=target.id, created_at=NOW))
        member.blocked_ids.add(target.id)
    if random.random() < 0.02:
        create_match(session, member.id, target.id, NOW).closed_at = random.choice([None, NOW])
        member.partner_ids.add(target.id)
        target.partner_ids.add(member.id)
    if random.random() < 0.025:
        for state in random.choices(["open", "open", "actioned", "dismissed"], k=2):
            add_report(session, member, target, state)


def add_report(session, reporter, target, state):
    session.add(
        Report(
            reporter_id=reporter.id,
            target_user_id=target.id,
            reason="fake",
            state=state,
            created_at=NOW,
        )
    )
    if state == "open":
        target.open_reporter_ids.add(reporter.id)
