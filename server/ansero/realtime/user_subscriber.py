from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.features.auth.errors import UnauthenticatedError, UserDisabledError
from ansero.features.auth.sessions import authenticate_token
from ansero.features.users.schemas import UserRead
from ansero.models.users import User
from ansero.realtime.activity import publish_activity
from ansero.realtime.events import Event
from ansero.realtime.frames import (
    Activity,
    ActivityFrame,
    ClientFrame,
    CloseCode,
    ControlFrame,
    PingFrame,
)
from ansero.realtime.subscriber import Subscriber

PONG_FRAME = ControlFrame(type="pong").model_dump_json()


async def authenticate_socket(context: AppContext, token: str) -> User | CloseCode:
    try:
        async with open_transaction(context) as session:
            return await authenticate_token(session, context.settings, token, context.clock())
    except UserDisabledError:
        return CloseCode.USER_DISABLED
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED


class UserSubscriber(Subscriber):
    def __init__(self, context: AppContext, user: User, token: str) -> None:
        super().__init__(user.company_id, user.id)
        self._context = context
        self._user_id = user.id
        self._access_version = user.access_version
        self._token = token

    def handle_event(self, event: Event) -> None:
        if event.is_visible_to(self._user_id):
            self.queue_frame(event.frame)
        # Whatever revokes a session or changes access also records a change of the user.
        if isinstance(event.data, UserRead) and event.data.id == self._user_id:
            self._context.background.start_task(self.verify_session())

    async def handle_frame(self, text: str) -> None:
        match ClientFrame.model_validate_json(text).root:
            case PingFrame():
                self.queue_frame(PONG_FRAME)
                await self.verify_session()
            case ActivityFrame(conversation_id=conversation_id, state=state, is_reply=is_reply):
                activity = Activity(
                    conversation_id=conversation_id,
                    user_id=self._user_id,
                    state=state,
                    is_reply=is_reply,
                )
                await publish_activity(self._context, activity)

    async def verify_session(self) -> None:
        user = await authenticate_socket(self._context, self._token)
        if isinstance(user, CloseCode):
            self.request_close(user)
        elif user.access_version != self._access_version:
            self.request_close(CloseCode.RESYNC)
