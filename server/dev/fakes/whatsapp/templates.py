"""Message templates: their paged list, and what a sent one shows."""

from fastapi import APIRouter, Depends, Request

from ansero.core.schemas import JsonObject
from ansero.core.template_content import PLACEHOLDER
from dev.fakes.meta import require_access_token
from dev.fakes.state import ChatMessage, ChatOption, FakeState


def create_whatsapp_template_router(state: FakeState) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_access_token)])

    @router.get("/{business_account_id}/message_templates")
    async def list_templates(request: Request, limit: int = 25, after: int = 0) -> JsonObject:
        end = after + limit
        paging: JsonObject = {"cursors": {"after": str(end)}}
        if end < len(state.templates):
            paging["next"] = str(request.url.include_query_params(after=end))
        return {"data": state.templates[after:end], "paging": paging}

    return router


def render_template(state: FakeState, message: ChatMessage, content: JsonObject) -> None:
    key = (content["name"], content["language"]["code"])
    [template] = [item for item in state.templates if (item["name"], item["language"]) == key]
    parts = {component["type"].lower(): component for component in template["components"]}
    texts = {name: part["text"] for name, part in parts.items() if "text" in part}
    for component in content["components"]:
        part_name, parameters = component["type"], component["parameters"]
        if part_name in texts:
            texts[part_name] = _fill_text(texts[part_name], parameters)
        elif part_name == "header":
            message.media_type = parameters[0]["type"]
            message.media_url = f"/files/{parameters[0][message.media_type]['id']}"
        elif component["sub_type"] == "quick_reply":
            button = parts["buttons"]["buttons"][int(component["index"])]
            message.options.append(ChatOption(id=parameters[0]["payload"], title=button["text"]))
    message.body = "\n".join(texts.values())


def _fill_text(text: str, parameters: list[JsonObject]) -> str:
    values = {
        parameter.get("parameter_name", str(number)): parameter["text"]
        for number, parameter in enumerate(parameters, start=1)
    }
    return PLACEHOLDER.sub(lambda match: values[match[1]], text)
