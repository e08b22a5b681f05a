"""The consent page of the two OAuth fakes."""

import html
from typing import Annotated, Literal

from fastapi import Form
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel
from starlette.datastructures import URL

from dev.fakes.state import EarlyResponse
from dev.logins import LOGINS, PASSWORD, is_valid_login

STYLE = """
:root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif }
body { max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
label, input, button { display: block; width: 100%; box-sizing: border-box; font: inherit }
input, button { min-height: 44px; margin: 0.25rem 0 1rem; padding: 0 0.75rem }
"""


class Consent(BaseModel):
    decision: Literal["allow", "deny"]
    username: str = ""
    password: str = ""


ConsentForm = Annotated[Consent, Form()]


def render_consent_page(service_name: str, error: str = "") -> HTMLResponse:
    title = html.escape(f"Fake {service_name}")
    return HTMLResponse(
        f"""<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{title}</title><style>{STYLE}</style>
<h1>{title}</h1>
<p>Allow Findline to read caches and post logs for you?</p>
<p>Test logins: {", ".join(LOGINS)}.</p>
<p role="alert">{html.escape(error)}</p>
<form method="post">
  <label>Username <input name="username" value="tester" autocapitalize="none"></label>
  <label>Password <input name="password" type="password" value="{PASSWORD}"></label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form></html>"""
    )


def require_valid_login(service_name: str, consent: Consent) -> None:
    if not is_valid_login(consent.username, consent.password):
        raise EarlyResponse(render_consent_page(service_name, "Wrong username or password."))


def redirect_to_callback(callback_url: str, **parameters: str) -> RedirectResponse:
    return RedirectResponse(URL(callback_url).include_query_params(**parameters), 303)
