"""Replaces a level from an official species list."""
