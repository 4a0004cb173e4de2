"""Florula's API server."""
