"""A loopback HTTP server that answers with scripted responses."""

import threading
from collections import defaultdict
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, HTTPServer


@dataclass
class Response:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_headers.append(self.headers)
        queue = self.server.responses[self.path]
        response = queue.pop(0) if queue else Response(status=404)
        self.send_response(response.status)
        for name, value in ({"Content-Length": len(response.body)} | response.headers).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body)

    def log_message(self, *arguments):
        pass


class ImageServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.responses = defaultdict(list)
        self.request_headers = []

    def queue_responses(self, path, *responses):
        """Returns the address at which responses are served, in order."""
        self.responses[path] += responses
        return f"http://127.0.0.1:{self.server_port}{path}"


@contextmanager
def run_image_server():
    with ImageServer() as server:
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield server
        finally:
            server.shutdown()
            thread.join()
