"""Geocaching.com, through the Groundspeak API."""
