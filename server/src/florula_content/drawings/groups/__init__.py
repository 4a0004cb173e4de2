"""Tables of the organ types and figures of each botanical group."""
