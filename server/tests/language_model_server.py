"""A loopback server that speaks the OpenAI chat completions protocol."""

import json
import threading
from contextlib import asynccontextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        server.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        if server.is_unresponsive:
            server.shutdown_event.wait()
            return
        message = {"role": "assistant", "content": server.content}
        choice = {"index": 0, "message": message, "finish_reason": server.finish_reason}
        self.send_response(server.status_code if self.path == "/v1/chat/completions" else 404)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps({"object": "chat.completion", "choices": [choice]}).encode())


class LanguageModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.content = ""
        self.finish_reason = "stop"
        self.status_code = 200
        self.is_unresponsive = False
        self.requests = []
        self.shutdown_event = threading.Event()


@asynccontextmanager
async def serve_language_model():
    with LanguageModelServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown_event.set()
            server.shutdown()
