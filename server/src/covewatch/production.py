"""The app of a `covewatch serve` worker, with the real providers."""

import gc
import logging

from fastapi import FastAPI

from covewatch.alerts.sender import create_push_sender
from covewatch.allocator import configure_allocator
from covewatch.app import create_app
from covewatch.clock import SystemClock
from covewatch.fish_ids.chat_completions import create_chat_completions_identifier
from covewatch.mail.smtp import SmtpMailSender
from covewatch.providers import create_providers
from covewatch.settings import Settings, SmtpSettings, load_settings

# The default of 700 starts several collections during each page of hazards, whose rows hold no reference cycles.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_allocator()
    logging.captureWarnings(True)
    settings = load_settings(Settings)
    providers = create_providers(
        settings,
        clock=SystemClock(),
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
        fish_identifier=create_chat_completions_identifier(settings.fish_id) if settings.fish_id else None,
        push_sender=create_push_sender(settings.push_sender_factory) if settings.push_sender_factory else None,
        transports={},
    )
    app = create_app(settings, providers)
    # Otherwise each full collection traverses all imported modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
