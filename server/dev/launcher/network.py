import socket
from ipaddress import IPv4Address

import psutil
from pydantic_settings import BaseSettings

from dev.databases import SetupError
from dev.processes import LOOPBACK_HOST, open_listener

VIRTUAL_INTERFACE_PREFIXES = ("br-", "bridge", "docker", "tun", "utun", "vbox", "virbr", "vmnet")


class Ports(BaseSettings):
    api_port: int = 8000
    simulator_port: int = 8001
    expo_port: int = 8081


def require_free_ports(ports: Ports) -> None:
    for name, port in ports:
        try:
            open_listener(port).close()
        except OSError:
            raise SetupError(f"Port {port} is in use. Free it, or set {name.upper()}.") from None


def find_lan_host() -> str:
    """Return the loopback address when the machine is on no network."""
    addresses = (
        IPv4Address(address.address)
        for interface_name, addresses in psutil.net_if_addrs().items()
        if not interface_name.startswith(VIRTUAL_INTERFACE_PREFIXES)
        for address in addresses
        if address.family == socket.AF_INET
    )
    hosts = (
        str(address) for address in addresses if not (address.is_loopback or address.is_link_local)
    )
    return next(hosts, LOOPBACK_HOST)
