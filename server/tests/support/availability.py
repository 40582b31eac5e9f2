def mark_day(client, member, day, slot="full"):
    return client.put(f"/me/availability/{day}", json={"slot": slot}, headers=member.headers)


def unmark_day(client, member, day):
    return client.delete(f"/me/availability/{day}", headers=member.headers)
