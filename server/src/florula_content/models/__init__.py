"""Typed records of the YAML files in the content directory."""
