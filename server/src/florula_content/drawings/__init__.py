"""Parametric botanical drawings, rendered from traits and templates."""
