from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    media_directory: Path
    meta_verify_token: SecretStr | None = None
    smtp_url: SecretStr | None = None
    mail_from: str | None = None
    broker_url: str | None = None
    push_gateway_url: BaseUrl | None = None
    ios_bundle_id: str = "com.ansero.app"
    whatsapp_gateway_url: BaseUrl | None = None
    whatsapp_gateway_api_key: SecretStr | None = None
    meta_graph_url: BaseUrl = "https://graph.facebook.com/v27.0"
    instagram_graph_url: BaseUrl = "https://graph.instagram.com/v27.0"
