"""The Findline server: email sign-in and connections to listing services."""
