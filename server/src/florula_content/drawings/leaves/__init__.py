"""Leaf types and their parts."""
