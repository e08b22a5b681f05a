"""Email sign-in, sessions and accounts."""
