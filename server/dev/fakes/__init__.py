"""Fake listing services that speak each real protocol over HTTP."""
