from teeyori.features.media.jobs import purge_expired_uploads
from teeyori.features.safety.jobs import purge_expired_evidence
from tests.support.matches import create_match, send_message
from tests.support.media import list_stored_files, publish_post, save_profile
from tests.support.rounds import propose_round
from tests.support.safety import create_report, delete_account, fetch_reports, resolve_report


def fetch_evidence(client, moderator, target, **parameters):
    [report] = fetch_reports(client, moderator, target, **parameters)
    return report["evidence"]


def test_profile_evidence_outlasts_an_edit(client, context, moderator, member, target):
    save_profile(client, target, nickname="Lessons", bio="Half price this month")
    create_report(client, member, target)

    save_profile(client, target, nickname="Saki", bio="")
    purge_expired_uploads(context)

    evidence = fetch_evidence(client, moderator, target)
    assert (evidence["nickname"], evidence["text"]) == ("Lessons", "Half price this month")
    assert client.get(evidence["images"][0]["url"]).status_code == 200


def test_post_evidence_outlasts_the_post(client, context, moderator, member, target):
    post = publish_post(client, target)
    create_report(client, member, target, postId=post["id"])

    client.delete(f"/posts/{post['id']}", headers=target.headers).raise_for_status()
    purge_expired_uploads(context)

    evidence = fetch_evidence(client, moderator, target)
    assert evidence["text"] == post["caption"]
    assert client.get(evidence["images"][0]["url"]).status_code == 200


def test_conversation_evidence_is_the_last_50_messages(client, moderator, member, target):
    match_id = create_match(member, target)
    bodies = [f"Message {index}" for index in range(52)]
    for body in bodies:
        send_message(target, match_id, body)

    create_report(client, member, target, matchId=match_id)

    messages = fetch_evidence(client, moderator, target)["messages"]
    assert [message["body"] for message in messages] == bodies[2:]


def test_conversation_evidence_has_the_text_of_an_invitation(client, moderator, member, target):
    match_id = create_match(member, target)
    propose_round(client, target, match_id, course="My place", meetingPoint="Come alone")

    create_report(client, member, target, matchId=match_id)

    [message] = fetch_evidence(client, moderator, target)["messages"]
    assert (message["course"], message["meetingPoint"]) == ("My place", "Come alone")


def test_profile_report_discloses_no_messages(client, moderator, member, target):
    send_message(target, create_match(member, target))

    create_report(client, member, target)

    assert fetch_evidence(client, moderator, target)["messages"] == []


def test_evidence_of_an_open_report_is_kept(client, context, clock, moderator, member, target):
    create_report(client, member, target)

    clock.advance(days=90)
    purge_expired_evidence(context)

    assert fetch_evidence(client, moderator, target) is not None


def test_evidence_is_kept_for_an_appeal(client, context, clock, moderator, member, target):
    resolve_report(client, moderator, create_report(client, member, target), "suspend")

    clock.advance(days=14)
    purge_expired_evidence(context)

    assert fetch_evidence(client, moderator, target, isResolved=True) is not None


def test_evidence_and_note_are_deleted_within_30_days_of_resolution(
    client, context, clock, moderator, member, target
):
    report_id = create_report(client, member, target, note="Works at the range in Chiba")
    resolve_report(client, moderator, report_id, "dismiss")

    clock.advance(days=30)
    purge_expired_evidence(context)

    [report] = fetch_reports(client, moderator, target, isResolved=True)
    assert (report["evidence"], report["note"]) == (None, None)


def test_expired_evidence_releases_the_images_of_a_deleted_post(
    client, context, clock, settings, moderator, member, target
):
    post_id = publish_post(client, target)["id"]
    report_id = create_report(client, member, target, postId=post_id)
    resolve_report(client, moderator, report_id, "remove_post")
    client.delete(f"/posts/{post_id}", headers=target.headers)

    clock.advance(days=30)
    purge_expired_evidence(context)

    assert list_stored_files(settings) == []


def test_later_resolution_does_not_extend_the_retention_after_deletion(
    client, context, clock, moderator, member, target
):
    report_id = create_report(client, member, target)
    delete_account(client, target)
    clock.advance(days=20)
    resolve_report(client, moderator, report_id, "dismiss")

    clock.advance(days=10)
    purge_expired_evidence(context)

    assert fetch_evidence(client, moderator, target, isResolved=True) is None


def test_retention_of_a_report_after_deletion_counts_from_the_deletion(
    client, context, clock, moderator, member, target
):
    match_id = create_match(member, target)
    delete_account(client, target)
    clock.advance(days=20)
    create_report(client, member, target, matchId=match_id)

    clock.advance(days=10)
    purge_expired_evidence(context)

    assert fetch_evidence(client, moderator, target) is None
