"""The licences under which an image may enter the library."""

import re

PUBLIC_DOMAIN = "public-domain"
CC0 = "CC0-1.0"
LICENSES_WITHOUT_ATTRIBUTION = (PUBLIC_DOMAIN, CC0)

ATTRIBUTION_LICENSE = re.compile(r"CC-BY(-SA)?(-[1-4]\.\d(-[A-Z]{2,3})?)?")
RESTRICTION = re.compile(r"\b(NC|ND|NON-?COMMERCIAL|NO-?DERIV\w*)\b")


def normalize_license(text: str) -> str:
    """Returns the library's spelling of a licence, or raises ValueError if it is not accepted."""
    identifier = re.sub(r"[\s_-]+", "-", text.strip().upper())
    if RESTRICTION.search(identifier):
        raise ValueError("non-commercial and no-derivatives licences are not accepted")
    if identifier == PUBLIC_DOMAIN.upper():
        return PUBLIC_DOMAIN
    if identifier in ("CC0", CC0):
        return CC0
    if not ATTRIBUTION_LICENSE.fullmatch(identifier):
        raise ValueError(f"expected CC-BY, CC-BY-SA (with any version), {CC0} or {PUBLIC_DOMAIN}")
    return identifier
