"""Fruit types and their parts."""
