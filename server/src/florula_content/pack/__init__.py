"""Builds and publishes the content pack."""
