import json

import pytest

from ansero.features.notifications.initials import get_initials, render_initials
from dev.fakes.state import FakeFile
from tests.support.media import build_image, decode_image, download_file


async def test_push_has_name_preview_and_initials_image(whatsapp, conversation, phone, client):
    await whatsapp.post_text("Can I book\n\nfor Friday?", phone=conversation.contact.phone)

    [push] = phone.pushes
    assert (push.title, push.body) == ("Marina Costa", "Can I book for Friday?")
    assert push.data["conversation_id"] == str(conversation.id)
    assert decode_image(await download_file(client, push.data["photo_url"])).format == "PNG"


async def test_first_push_waits_for_the_profile(instagram, fake_state, phone, client):
    photo = fake_state.add_file(FakeFile(build_image(), "image/jpeg"))
    profile = {"name": "Sara Lind", "profile_pic": fake_state.base_url + photo.path}
    fake_state.profiles[instagram.customer_id] = profile

    await instagram.send_as_customer()

    [push] = phone.pushes
    assert push.title == "Sara Lind"
    assert decode_image(await download_file(client, push.data["photo_url"])).format == "JPEG"


async def test_refused_profile_only_delays_the_push(messenger, network, phone, run_worker):
    network.answer_next_request(400, {"error": {"code": 100, "error_subcode": 2018218}})
    await messenger.send_as_customer("Are you open?")

    await run_worker(seconds=3)

    assert phone.bodies == ["Are you open?"]


async def test_unknown_message_type_is_announced(whatsapp, phone):
    await whatsapp.post_message("hologram", {"id": "1"})

    assert phone.bodies == ["Unsupported message"]


async def test_ios_push_nests_its_data_and_sets_the_badge(
    whatsapp, conversation, register_phone, agent, network
):
    await register_phone(agent, platform="ios")

    await whatsapp.post_text("Hello", phone=conversation.contact.phone)

    [entry] = network.get_json_bodies("/api/push")[0]["notifications"]
    assert (entry["platform"], entry["topic"], entry["badge"]) == (1, "com.ansero.app", 1)
    assert entry["data"]["body"]["conversation_id"] == entry["thread-id"] == str(conversation.id)


async def test_android_push_has_an_image_and_no_broadcast_topic(whatsapp, phone, network):
    await whatsapp.post_text("Hello")

    [entry] = network.get_json_bodies("/api/push")[0]["notifications"]
    assert (entry["platform"], entry["image"]) == (2, entry["data"]["photo_url"])
    assert "topic" not in entry


async def test_longest_name_and_text_fit_the_payload_limit(
    whatsapp, register_phone, agent, network
):
    await register_phone(agent, platform="ios")

    await whatsapp.post_text("😀" * 4096, name="𠀀" * 300)

    [entry] = network.get_json_bodies("/api/push")[0]["notifications"]
    assert entry["message"].endswith("😀…")
    assert len(json.dumps(entry, ensure_ascii=False).encode()) < 4096


@pytest.mark.parametrize(
    ("name", "expected"),
    [("ana de Souza", "AS"), ("Émile", "É"), ("@sara.lind", "S"), ("+1 415 555 0142", "")],
)
def test_initials_are_first_and_last_letter(name, expected):
    assert get_initials(name) == expected


@pytest.mark.parametrize(
    ("initials", "is_silhouette"), [("ÉЖ", False), ("王", True), ("ع", True), ("\n", True)]
)
def test_letters_outside_the_font_become_a_silhouette(initials, is_silhouette):
    assert (render_initials(initials, 0) == render_initials("", 0)) == is_silhouette
