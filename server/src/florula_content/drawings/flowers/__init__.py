"""Flower types and their parts."""
