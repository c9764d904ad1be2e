import asyncio
import sys

import pytest

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


@pytest.mark.usefixtures("published_courses")
async def test_generated_requests_get_only_documented_responses(
    create_learner, server_url, tmp_path
):
    learner = await create_learner("en", is_premium=True)

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"],
        f"--header=Authorization: Bearer {learner.token}",
        f"--checks={','.join(CHECKS)}",
        "--exclude-operation-id=delete_user",
        "--phases=fuzzing",
        "--max-examples=8",
        "--seed=1",
        "--suppress-health-check=all",
        "--no-shrink",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
