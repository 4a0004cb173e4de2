"""Inflorescence types and their parts."""
