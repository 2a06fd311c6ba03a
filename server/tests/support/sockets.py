import asyncio
import json
from contextlib import asynccontextmanager

import websockets

from dev.faults.polling import TIMEOUT_SECONDS


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket
        self.received_frames = []

    async def send_frame(self, frame):
        await self.websocket.send(json.dumps(frame))

    async def receive_frame(self, frame_type):
        """Return the next frame of this type. Earlier frames stay in received_frames."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                frame = json.loads(await self.websocket.recv())
                self.received_frames.append(frame)
                if frame["type"] == frame_type:
                    return frame

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.websocket.wait_closed(), TIMEOUT_SECONDS)
        return self.websocket.close_code


@asynccontextmanager
async def connect_socket(url, **options):
    # A bounded queue of unread frames would stop the client from reading the close frame.
    async with websockets.connect(
        url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None, **options
    ) as websocket:
        yield SocketClient(websocket)
