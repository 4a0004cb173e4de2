"""HTTP routes, their schemas and their dependencies."""
