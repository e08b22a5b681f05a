"""The data format and search of OKAPI, which Opencaching and Geocaching Australia share."""
