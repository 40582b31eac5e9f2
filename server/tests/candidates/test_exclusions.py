import pytest

from teeyori.features.matches.service import close_match, create_match
from teeyori.models.profiles import Gender, VerificationState, Visibility
from teeyori.models.safety import Report, ReportReason, ReportState
from teeyori.models.users import UserStatus
from tests.support.candidates import get_candidate_ids
from tests.support.fakes import NOW
from tests.support.likes import send_like
from tests.support.safety import insert_block


def build_report(reporter, target, state=ReportState.OPEN):
    return Report(
        reporter_id=reporter.id,
        target_user_id=target.id,
        reason=ReportReason.FAKE,
        state=state,
        created_at=NOW,
    )


def test_includes_both_genders_and_unverified_members(client, create_member, viewer):
    woman = create_member(gender=Gender.WOMAN)
    unverified_man = create_member(gender=Gender.MAN, verification=VerificationState.NONE)

    assert set(get_candidate_ids(client, viewer)) == {woman.id, unverified_man.id}


@pytest.mark.parametrize(
    "attributes",
    [
        {"status": UserStatus.SUSPENDED},
        {"status": UserStatus.DELETED},
        {"visibility": Visibility.PAUSED},
    ],
)
def test_excludes_a_hidden_member(client, create_member, viewer, attributes):
    create_member(**attributes)

    assert get_candidate_ids(client, viewer) == []


def test_a_block_excludes_each_member_for_the_other(client, create_member, viewer):
    member = create_member()

    insert_block(viewer, member)

    assert get_candidate_ids(client, viewer) == []
    assert get_candidate_ids(client, member) == []


def test_a_like_excludes_only_its_recipient(client, create_member, viewer):
    member = create_member()

    send_like(client, viewer, member)

    assert get_candidate_ids(client, viewer) == []
    assert get_candidate_ids(client, member) == [viewer.id]


def test_excludes_the_partner_of_a_closed_match(client, create_member, database, viewer):
    partner = create_member()
    with database.begin_write() as session:
        create_match(session, viewer.id, partner.id, NOW)
        close_match(session, viewer.id, partner.id, NOW)

    assert get_candidate_ids(client, viewer) == []


def test_three_open_reports_exclude_their_target(
    client, create_member, create_user, insert_rows, viewer
):
    target = create_member()

    insert_rows(*(build_report(create_user(), target) for _ in range(3)))

    assert get_candidate_ids(client, viewer) == []


def test_reports_by_one_member_count_once(client, create_member, create_user, insert_rows, viewer):
    target, reporter = create_member(), create_user()
    insert_rows(build_report(create_user(), target), build_report(reporter, target))

    insert_rows(build_report(reporter, target))

    assert get_candidate_ids(client, viewer) == [target.id]


def test_a_dismissed_report_does_not_count(client, create_member, create_user, insert_rows, viewer):
    target = create_member()
    insert_rows(*(build_report(create_user(), target) for _ in range(2)))

    insert_rows(build_report(create_user(), target, ReportState.DISMISSED))

    assert get_candidate_ids(client, viewer) == [target.id]


def test_refilling_returns_every_candidate_once_in_rank_order(client, create_member, viewer):
    expected_ids = sorted(create_member().id for _ in range(5))

    seen_ids = []
    for _ in range(3):
        for candidate_id in get_candidate_ids(client, viewer, limit=2):
            seen_ids.append(candidate_id)
            client.put(f"/skips/{candidate_id}", headers=viewer.headers)

    assert seen_ids == expected_ids
