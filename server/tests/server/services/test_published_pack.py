import asyncio

from florula_server.services.published_pack import load_published_pack


def test_a_loaded_pack_keeps_its_version_when_the_link_is_replaced(publish_pack, tmp_path):
    publish_pack("1.0.0", b"old archive")
    pack = asyncio.run(load_published_pack(tmp_path / "pack"))
    publish_pack("1.1.0", b"new archive")
    assert (pack.directory / "pack.zip").read_bytes() == b"old archive"
