"""The Typer apps that the `florula` command mounts.

Each command imports what it needs when it runs, so that the other commands start quickly.
"""

from florula_content.commands.content_commands import content_app
from florula_content.commands.image_commands import images_app
from florula_content.commands.pack_commands import pack_app

__all__ = ["content_app", "images_app", "pack_app"]
