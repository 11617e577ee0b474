import asyncio
import re

from argon2 import PasswordHasher, profiles

PASSWORD = "correct horse battery"
NEW_PASSWORD = "violet kettle meadow"
# Verification reads its cost from the hash, so the cheapest profile keeps sign-in tests fast.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def fail_sign_ins(client, email, count):
    return await asyncio.gather(*(sign_in(client, email, "wrong") for _ in range(count)))


async def exhaust_email_limit(create_remote_client, email):
    for index in range(10):
        await fail_sign_ins(create_remote_client(f"192.0.2.{index}"), email, 10)


async def refresh_tokens(client, tokens, last_activity_at=None):
    body = {"refresh_token": tokens["refresh_token"]}
    if last_activity_at:
        body["last_activity_at"] = last_activity_at.isoformat()
    return await client.post("/auth/refresh", json=body)


async def get_profile(client, tokens):
    return await client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})


async def set_password(client, token, password=NEW_PASSWORD):
    return await client.post("/auth/set-password", json={"token": token, "password": password})


def extract_link_token(text):
    return re.search(r"https://homeround\.test/set-password/#token=(\S+)", text)[1]
