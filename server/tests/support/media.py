"""Requests that upload images, and that attach them to a profile, a verification or a post."""

from io import BytesIO

from PIL import Image

from tests.support.accounts import BIRTH_DATE

PROFILE_FIELDS = {
    "nickname": "Misaki",
    "gender": "woman",
    "birthDate": BIRTH_DATE.isoformat(),
    "prefecture": "13",
    "skillLevel": "intermediate",
    "averageScore": 96,
    "yearsPlaying": 4,
    "purposes": ["round_partner", "serious_relationship"],
    "bio": "Early tee times in Chiba.",
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


SMALL_JPEG = encode_image(Image.new("RGB", (40, 30), "green"))


def send_upload(client, account, upload_type="profile", content=SMALL_JPEG):
    return client.post(
        "/media",
        files={"file": ("photo.jpg", content, "image/jpg")},
        data={"uploadType": upload_type},
        headers=account.headers,
    )


def upload_image(client, account, upload_type="profile", content=SMALL_JPEG):
    return send_upload(client, account, upload_type, content).raise_for_status().json()


def list_stored_files(settings):
    return [path for path in (settings.data_directory / "media").rglob("*") if path.is_file()]


def send_profile(client, account, **fields):
    body = PROFILE_FIELDS | {"photoKeys": [upload_image(client, account)["key"]]} | fields
    return client.put("/me/profile", json=body, headers=account.headers)


def save_profile(client, account, **fields):
    return send_profile(client, account, **fields).raise_for_status().json()


def upload_id_images(client, member):
    return {
        "docKey": upload_image(client, member, "document")["key"],
        "selfieKey": upload_image(client, member, "selfie")["key"],
    }


def submit_verification(client, member):
    """Submit new ID images, and return their keys."""
    keys = upload_id_images(client, member)
    client.post("/me/verification", json=keys, headers=member.headers).raise_for_status()
    return keys


def build_post_body(client, member, *, image_count=1, caption="First birdie of the year"):
    image_keys = [upload_image(client, member, "post")["key"] for _ in range(image_count)]
    return {"imageKeys": image_keys, "caption": caption}


def publish_post(client, member):
    body = build_post_body(client, member)
    return client.post("/posts", json=body, headers=member.headers).raise_for_status().json()
