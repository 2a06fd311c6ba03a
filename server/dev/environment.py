"""The settings that point the server at the fakes."""

from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


def build_environment(
    *, database_url: str, data_directory: Path, public_url: str, fakes_url: str, smtp_url: str
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "BROKER_URL": "",
        "SECRET_KEY": "development-secret-key-not-for-production",
        "PUBLIC_URL": public_url,
        "MEDIA_DIRECTORY": str(data_directory / "media"),
        "META_VERIFY_TOKEN": "verify-token",
        "META_GRAPH_URL": f"{fakes_url}/meta",
        "INSTAGRAM_GRAPH_URL": f"{fakes_url}/instagram/v27.0",
        "WHATSAPP_GATEWAY_URL": f"{fakes_url}/gateway",
        "WHATSAPP_GATEWAY_API_KEY": "gateway-key",
        "PUSH_GATEWAY_URL": f"{fakes_url}/push",
        "SMTP_URL": smtp_url,
        "MAIL_FROM": "Ansero <no-reply@ansero.example>",
    }
