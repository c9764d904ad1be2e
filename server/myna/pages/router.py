"""The help, privacy and terms pages that the app opens in a browser."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template
from markdown_it import MarkdownIt

from myna.dependencies import ResourcesDep
from myna.languages import InterfaceLanguage

LAYOUT = Template(Path(__file__).with_name("layout.html").read_text("utf-8"), autoescape=True)

router = APIRouter(include_in_schema=False)


@router.get("/pages/{language}/{name}")
def get_page(
    language: InterfaceLanguage, name: Literal["help", "privacy", "terms"], resources: ResourcesDep
) -> HTMLResponse:
    settings = resources.settings
    markdown = (settings.content_directory / f"pages/{language}/{name}.md").read_text("utf-8-sig")
    body = MarkdownIt().render(markdown)
    return HTMLResponse(
        LAYOUT.render(language=language, body=body, support_email=settings.support_email)
    )
