"""Recognises a submitted log among the logs that a service returns."""

import html
import re

from findline.sources.cache_schemas import CacheLog
from findline.sources.log_schemas import LogContent

HTML_TAG = re.compile(r"</?[a-zA-Z][^<>]*>")
NON_WORD_CHARACTERS = re.compile(r"[\W_]+")


def compute_fingerprints(text: str) -> set[str]:
    """Returns the letters and digits of text, read both as HTML and as plain text.

    A service may escape, strip or add markup, change white space, or corrupt emoji.
    """
    without_tags = html.unescape(HTML_TAG.sub("", text))
    readings = (text, html.unescape(text), without_tags)
    return {NON_WORD_CHARACTERS.sub("", reading).casefold() for reading in readings}


def select_matching_ids(
    upstream_logs: list[CacheLog], submitted: LogContent, tolerance_days: int
) -> list[str]:
    fingerprints = compute_fingerprints(submitted.text)
    return [
        log["id"]
        for log in upstream_logs
        if log["type"] is submitted.type
        and abs((log["date"] - submitted.logged_at.date()).days) <= tolerance_days
        and not fingerprints.isdisjoint(compute_fingerprints(log["text"]))
    ]
