from tests.support.mail import empty_outbox, override_settings, smtp  # noqa: F401
