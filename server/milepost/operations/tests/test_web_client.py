import pytest


@pytest.fixture(autouse=True)
def _build_web_client(settings, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-abc123.js").write_text("run()")
    (tmp_path / "index.html").write_text("<title>Milepost</title>")
    settings.WEB_CLIENT_ROOT = tmp_path


def test_screen_url_serves_the_page(client):
    assert client.get("/app/vehicles/1/edit").content == b"<title>Milepost</title>"


def test_page_allows_only_its_own_scripts(client):
    policy = client.get("/app/")["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert "unsafe" not in policy


def test_asset_is_cached_forever(client):
    assert "immutable" in client.get("/app/assets/index-abc123.js")["Cache-Control"]


def test_missing_asset_is_a_404(client):
    assert client.get("/app/assets/index-old.js").status_code == 404


def test_root_redirects_to_the_web_client(anonymous_client):
    assert anonymous_client.get("/")["Location"] == "/app/"


def test_api_response_is_not_cached(owner_client):
    assert owner_client.get("/vehicles")["Cache-Control"] == "no-store"
