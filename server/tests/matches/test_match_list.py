from teeyori.models.profiles import Gender, VerificationState
from tests.support.availability import mark_day
from tests.support.fakes import TODAY
from tests.support.matches import close_match, create_match, get_match, send_message
from tests.support.responses import fetch_items, get_error


def list_match_ids(client, member, **parameters):
    return [match["id"] for match in fetch_items(client, member, "/matches", **parameters)]


def test_creating_a_match_emits_it_to_both_members(create_member, publisher):
    member, partner = create_member(), create_member()

    match_id = create_match(member, partner)

    assert publisher.get_payloads(member.id, "match:new") == [{"matchId": str(match_id)}]
    assert publisher.get_payloads(partner.id, "match:new") == [{"matchId": str(match_id)}]


def test_creating_a_match_notifies_each_member_of_the_other(create_member, publisher):
    member, partner = create_member(nickname="Aoi"), create_member(nickname="Mei")

    create_match(member, partner)

    [member_notification] = publisher.get_payloads(member.id, "notification:new")
    [partner_notification] = publisher.get_payloads(partner.id, "notification:new")
    assert member_notification["actorNickname"] == "Mei"
    assert partner_notification["actorNickname"] == "Aoi"


def test_pair_has_one_match_in_either_order(create_member):
    member, partner = create_member(), create_member()

    assert create_match(member, partner) == create_match(partner, member)


def test_matches_are_ordered_by_last_message(client, clock, create_member):
    member = create_member()
    older_match_id = create_match(member, create_member())
    clock.advance(minutes=1)
    newer_match_id = create_match(member, create_member())
    clock.advance(minutes=1)

    send_message(member, older_match_id)

    assert list_match_ids(client, member) == [str(older_match_id), str(newer_match_id)]


def test_pages_cover_matches_with_equal_times_once(client, create_member):
    member = create_member()
    match_ids = [str(create_match(member, create_member())) for _ in range(3)]

    first_page = client.get("/matches?limit=2", headers=member.headers).json()
    second_page_ids = list_match_ids(client, member, cursor=first_page["nextCursor"])

    first_page_ids = [match["id"] for match in first_page["items"]]
    assert sorted(first_page_ids + second_page_ids) == sorted(match_ids)


def test_first_message_moves_a_match_from_new_to_conversations(client, create_member):
    member = create_member()
    new_match_id = create_match(member, create_member())
    conversation_id = create_match(member, create_member())

    send_message(member, conversation_id)

    assert list_match_ids(client, member, category="new") == [str(new_match_id)]
    assert list_match_ids(client, member, category="conversations") == [str(conversation_id)]


def test_closed_match_without_a_message_is_listed_only_as_a_conversation(client, create_member):
    member, partner = create_member(), create_member()
    match_id = create_match(member, partner)

    close_match(partner, member)

    assert list_match_ids(client, member, category="new") == []
    assert list_match_ids(client, member, category="unacknowledged") == []
    assert list_match_ids(client, member, category="conversations") == [str(match_id)]


def test_acknowledgement_applies_only_to_the_caller(client, create_member):
    member, partner = create_member(), create_member()
    match_id = create_match(member, partner)

    client.put(f"/matches/{match_id}/acknowledgement", headers=member.headers)

    assert list_match_ids(client, member, category="unacknowledged") == []
    assert list_match_ids(client, partner, category="unacknowledged") == [str(match_id)]


def test_match_previews_the_last_message(client, create_member):
    member, partner = create_member(), create_member()
    match_id = create_match(member, partner)

    send_message(member, match_id, "Hello")
    send_message(partner, match_id, "Tee time Saturday?")

    assert get_match(client, member, match_id)["lastMessage"]["body"] == "Tee time Saturday?"


def test_unread_count_excludes_own_messages(client, create_member):
    member, partner = create_member(), create_member()
    match_id = create_match(member, partner)

    for sender in (partner, member, partner):
        send_message(sender, match_id)

    assert get_match(client, member, match_id)["unreadCount"] == 2


def test_total_unread_count_sums_every_match(client, create_member):
    member = create_member()
    for partner in (create_member(), create_member()):
        send_message(partner, create_match(member, partner))

    response = client.get("/matches/unread-count", headers=member.headers)

    assert response.json() == {"unreadCount": 2}


def test_unverified_member_gets_the_count_without_the_preview_text(client, create_member):
    member, partner = create_member(verification=VerificationState.PENDING), create_member()
    match_id = create_match(member, partner)
    send_message(partner, match_id)

    match = get_match(client, member, match_id)

    assert (match["unreadCount"], match["lastMessage"]["body"]) == (1, None)


def test_match_includes_the_overlapping_days(client, create_member):
    member, partner = create_member(), create_member()
    mark_day(client, member, TODAY, "full")
    mark_day(client, partner, TODAY, "pm")

    profile = get_match(client, member, create_match(member, partner))["partner"]["profile"]

    assert profile["overlappingDays"] == [{"day": TODAY.isoformat(), "slot": "pm"}]


def test_each_member_gets_their_own_send_restrictions(client, create_member):
    man, woman = create_member(gender=Gender.MAN), create_member()

    match_id = create_match(man, woman)

    assert get_match(client, man, match_id)["sendRestrictions"] == ["premium_required"]
    assert get_match(client, woman, match_id)["sendRestrictions"] == []


def test_match_is_not_found_for_a_third_member(client, create_member):
    match_id = create_match(create_member(), create_member())

    response = client.get(f"/matches/{match_id}", headers=create_member().headers)

    assert get_error(response) == (404, "match_not_found")
