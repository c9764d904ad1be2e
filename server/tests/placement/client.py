class PlacementClient:
    """Takes the placement test through the API, with the answer keys of `bank`."""

    def __init__(self, learner, bank):
        self.learner = learner
        self.items_by_id = {item.content.id: item for item in bank}
        self.request_body = {"enrollmentId": str(learner.enrollment.id)}
        self.attempt = None

    @property
    def step(self):
        return self.attempt["step"]

    @property
    def current_item(self):
        return self.items_by_id[self.step["itemId"]]

    @property
    def attempt_path(self):
        return f"/placement/attempts/{self.attempt['id']}"

    async def open_attempt(self):
        return await self._send_request("POST", "/placement/attempts", self.request_body)

    async def send_answer(self, **fields):
        body = {"itemId": self.step.get("itemId"), **fields}
        return await self._send_request("POST", f"{self.attempt_path}/answers", body)

    async def replace_sentence(self):
        return await self._send_request("DELETE", f"{self.attempt_path}/sentence")

    async def answer_questions(self, known_level, count=29):
        """Solve the items up to `known_level`, answer the rest with "I don't know", return all."""
        items = []
        for _ in range(count):
            item = self.current_item
            option = item.content.answer if item.level <= known_level else None
            (await self.send_answer(option=option)).raise_for_status()
            items.append(item)
        return items

    async def finish_attempt(self, known_level):
        items = await self.answer_questions(known_level)
        await self.replace_sentence()
        return items + await self.answer_questions(known_level, count=1)

    async def get_enrollment_level(self):
        [enrollment] = (await self.learner.client.get("/enrollments")).json()
        return enrollment["level"]

    async def _send_request(self, method, path, body=None):
        response = await self.learner.client.request(method, path, json=body)
        if response.is_success:
            self.attempt = response.json()
        return response
