from ansero.features.auth.passwords import CRYPT_CONTEXT

PASSWORD = "correct horse"
PASSWORD_HASH = CRYPT_CONTEXT.handler().using(rounds=4).hash(PASSWORD)


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})
