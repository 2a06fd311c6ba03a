from ansero.core.enums import Channel
from dev.fakes.whatsapp.simulator import WhatsAppSimulator
from dev.simulator.channel import ChannelSimulator

SIMULATORS: dict[Channel, type[ChannelSimulator]] = {
    Channel.WHATSAPP_OFFICIAL: WhatsAppSimulator,
}
