from ansero.channels.adapter import ChannelAdapter
from ansero.channels.capabilities import Capabilities
from ansero.channels.instagram.adapter import InstagramAdapter
from ansero.channels.messenger.adapter import MessengerAdapter
from ansero.channels.webchat.adapter import WebChatAdapter
from ansero.channels.whatsapp_direct.adapter import WhatsAppDirectAdapter
from ansero.channels.whatsapp_official.adapter import WhatsAppOfficialAdapter
from ansero.core.enums import Channel

ADAPTERS: dict[Channel, type[ChannelAdapter]] = {
    Channel.WHATSAPP_OFFICIAL: WhatsAppOfficialAdapter,
    Channel.WHATSAPP_DIRECT: WhatsAppDirectAdapter,
    Channel.INSTAGRAM: InstagramAdapter,
    Channel.MESSENGER: MessengerAdapter,
    Channel.WEBCHAT: WebChatAdapter,
}


def get_capabilities(channel: Channel) -> Capabilities:
    return ADAPTERS[channel].capabilities
