from ansero.channels.adapter import ChannelAdapter
from ansero.channels.capabilities import Capabilities
from ansero.channels.whatsapp_official.adapter import WhatsAppOfficialAdapter
from ansero.core.enums import Channel

ADAPTERS: dict[Channel, type[ChannelAdapter]] = {
    Channel.WHATSAPP_OFFICIAL: WhatsAppOfficialAdapter,
}


def get_capabilities(channel: Channel) -> Capabilities:
    return ADAPTERS[channel].capabilities
