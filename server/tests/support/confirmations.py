async def post_confirmation_request(client, appointment_path, timing="now"):
    return await client.post(f"{appointment_path}/request-confirmation", json={"timing": timing})


async def request_confirmation(client, appointment_path, timing="now"):
    response = await post_confirmation_request(client, appointment_path, timing)
    return response.raise_for_status().json()["confirmation_request"]


async def tap_button(whatsapp, conversation, request, title):
    option_index = ["Confirm", "Reschedule"].index(title)
    button_reply = {"id": f"{request['id']}:{option_index}", "title": title}
    content = {"type": "button_reply", "button_reply": button_reply}
    await whatsapp.post_message("interactive", content, phone=conversation.contact.phone)
