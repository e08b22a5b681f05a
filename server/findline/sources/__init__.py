"""A user's connections to listing services, and the routes that use them."""
