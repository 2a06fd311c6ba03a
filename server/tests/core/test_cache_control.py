async def test_api_response_forbids_http_caching(agent_client):
    response = await agent_client.get("/tags")

    assert response.headers["Cache-Control"] == "no-store"
