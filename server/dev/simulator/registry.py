from ansero.core.enums import Channel
from dev.fakes.gateway.simulator import GatewaySimulator
from dev.fakes.messaging.simulator import InstagramSimulator, MessengerSimulator
from dev.fakes.webchat.simulator import WebChatSimulator
from dev.fakes.whatsapp.simulator import WhatsAppSimulator
from dev.simulator.channel import ChannelSimulator

SIMULATORS: dict[Channel, type[ChannelSimulator]] = {
    Channel.WHATSAPP_OFFICIAL: WhatsAppSimulator,
    Channel.WHATSAPP_DIRECT: GatewaySimulator,
    Channel.INSTAGRAM: InstagramSimulator,
    Channel.MESSENGER: MessengerSimulator,
    Channel.WEBCHAT: WebChatSimulator,
}
