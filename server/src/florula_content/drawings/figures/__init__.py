"""Posed organs that fill one panel of a page."""
