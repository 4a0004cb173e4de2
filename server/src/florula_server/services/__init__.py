"""The server's rules, independent of HTTP."""
