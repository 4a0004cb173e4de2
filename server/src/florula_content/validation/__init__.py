"""Rules that the content must satisfy, and its quality figures."""
