"""The image library: its format, imports, downloads and review."""
