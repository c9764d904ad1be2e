"""Client of the operator's OpenAI-compatible server."""

import asyncio
from collections.abc import Sequence
from functools import cache
from typing import TypeVar

import structlog
from openai import AsyncOpenAI, OpenAIError
from openai.types.chat import ChatCompletionMessageParam
from pydantic import AliasPath, BaseModel, Field, ValidationError

from myna.settings import Settings

# The app abandons a request after 30 s, and a fallback must still fit.
DEFAULT_TIMEOUT_SECONDS = 20
MAX_OUTPUT_TOKEN_COUNT = 1024

OutputT = TypeVar("OutputT", bound=BaseModel)

logger = structlog.get_logger()


class _Completion(BaseModel):
    content: str = Field(validation_alias=AliasPath("choices", 0, "message", "content"))


class LanguageModel:
    def __init__(
        self, url: str, name: str, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        # The SDK requires a key, which a self-hosted server ignores.
        self._client = AsyncOpenAI(base_url=url, api_key="unused", max_retries=0)
        self._name = name
        self._timeout_seconds = timeout_seconds

    async def generate_output(
        self, messages: Sequence[ChatCompletionMessageParam], output_type: type[OutputT]
    ) -> OutputT | None:
        """Return None, and log the cause, after a timeout, an error or unusable output."""
        # Exception messages can quote the learner's text, so only error types are logged.
        try:
            async with asyncio.timeout(self._timeout_seconds):
                content = await self._request_content(messages, output_type)
            return output_type.model_validate_json(content)
        except ValidationError as error:
            logger.warning("language_model_failed", cause=error.errors()[0]["type"])
        except (OpenAIError, TimeoutError) as error:
            logger.warning("language_model_failed", cause=type(error).__name__)
        return None

    async def _request_content(
        self, messages: Sequence[ChatCompletionMessageParam], output_type: type[BaseModel]
    ) -> str:
        # The SDK does not validate response bodies.
        response = await self._client.chat.completions.with_raw_response.create(
            model=self._name,
            messages=messages,
            max_tokens=MAX_OUTPUT_TOKEN_COUNT,
            response_format={
                "type": "json_schema",
                "json_schema": {"name": "output", "schema": output_type.model_json_schema()},
            },
        )
        return _Completion.model_validate_json(response.http_response.content).content


_get_shared_language_model = cache(LanguageModel)


def get_language_model(settings: Settings) -> LanguageModel | None:
    """Return None unless LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME are set."""
    url, name = settings.language_model_url, settings.language_model_name
    return _get_shared_language_model(url, name) if url and name else None
