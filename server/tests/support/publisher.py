from teeyori.core.events import SocketEvent


class RecordingPublisher:
    """Records each published event, and passes it on to the application's publisher."""

    def __init__(self, publisher):
        self._publisher = publisher
        self.events = []

    def publish(self, events):
        self.events.extend(events)
        self._publisher.publish(events)

    def get_payloads(self, user_id, name):
        """Return the JSON payloads of the socket events `name` that were sent to `user_id`."""
        return [
            event.payload.model_dump(mode="json")
            for event in self.events
            if isinstance(event, SocketEvent) and (event.user_id, event.name) == (user_id, name)
        ]
