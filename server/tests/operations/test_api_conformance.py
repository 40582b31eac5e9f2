"""Schemathesis sends valid and invalid requests to each operation of `openapi.json`."""

from pathlib import Path

import pytest
import schemathesis
from schemathesis import checks

from teeyori.models.profiles import VerificationState
from tests.support.likes import send_like
from tests.support.matches import create_match, send_message
from tests.support.media import publish_post, submit_verification, upload_image
from tests.support.responses import fetch_items
from tests.support.rounds import ROUND_DAY, create_accepted_round, create_proposed_round
from tests.support.safety import block_member, create_report

CONFIG = {
    "seed": 1,
    "generation": {
        "mode": "all",
        "max-examples": 10,
        "database": "none",
        "with-security-parameters": False,
    },
    "suppress-health-check": ["all"],
}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture
def known_values(client, create_member, member, moderator):
    """Valid values that cannot be generated, by the name of their path parameter or body field."""
    partner = create_member()
    match_id = create_match(member, partner)
    send_message(partner, match_id)
    create_accepted_round(client, partner, member)
    send_like(client, create_member(), member)
    block_member(client, member, create_member())
    submit_verification(client, create_member(verification=VerificationState.NONE))
    image_key = upload_image(client, member, "post")["key"]
    return {
        "user_id": str(partner.id),
        "match_id": str(match_id),
        "round_id": create_proposed_round(client, create_member(), member),
        "post_id": publish_post(client, member)["id"],
        "report_id": create_report(client, create_member(), partner),
        "request_id": fetch_items(client, moderator, "/moderation/verifications")[0]["id"],
        "key": upload_image(client, member, "document")["key"],
        "day": ROUND_DAY.isoformat(),
        "email": member.email,
        "refreshToken": partner.refresh_token,
        "targetUserId": str(partner.id),
        "imageKeys": [image_key],
        "photoKeys": [upload_image(client, member)["key"]],
    }


@pytest.fixture
def check_case(server_url, known_values):
    """Return a function that sends a case as generated, and again with `known_values`."""

    def replace_values(values):
        if not isinstance(values, dict):
            return values
        return {name: known_values.get(name, value) for name, value in values.items()}

    def check(case, account):
        case.call_and_validate(server_url, headers=account.headers, checks=CHECKS)
        # A generated id gives 404, before most of the operation has run.
        replaced_values = replace_values(case.path_parameters), replace_values(case.body)
        if replaced_values != (case.path_parameters, case.body):
            case.path_parameters, case.body = replaced_values
            case.call_and_validate(server_url, headers=account.headers, checks=CHECKS)

    return check


@schema.exclude(tag="moderation").parametrize()
def test_response_to_a_member_conforms_to_the_schema(case, check_case, member):
    check_case(case, member)


# Every other operation refuses an account without a profile before it reads its input.
@schema.include(path_regex="^/(me|media|moderation)(/|$)").parametrize()
def test_response_to_a_moderator_conforms_to_the_schema(case, check_case, moderator):
    check_case(case, moderator)
