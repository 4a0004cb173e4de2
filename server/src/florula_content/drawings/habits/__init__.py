"""Habit types and their parts."""
