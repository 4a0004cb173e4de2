"""Content tools: validation, the image library, drawings and the pack builder."""
