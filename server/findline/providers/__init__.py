"""One client for each listing service, behind the Provider protocol."""
