import json

from florula_server.api.feedback_schemas import REPLY_ADDRESS_PATTERN
from florula_server.app import render_openapi
from florula_server.cli import OPENAPI_PATH


def test_the_committed_document_is_current():
    committed = json.loads(OPENAPI_PATH.read_bytes())
    assert committed == json.loads(render_openapi()), "openapi.json is stale; run `florula openapi`"


def test_publishes_the_reply_address_pattern():
    schema = json.loads(render_openapi())["components"]["schemas"]["FeedbackRequest"]
    assert schema["properties"]["replyTo"]["anyOf"][0]["pattern"] == REPLY_ADDRESS_PATTERN
