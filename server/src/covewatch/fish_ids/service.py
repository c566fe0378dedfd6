"""One identification: reserve quota, commit, call the model, then store the result or release the quota."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime
from time import monotonic
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.errors import ApiError
from covewatch.fish_ids.errors import FishIdFailedError, NoFishFoundError
from covewatch.fish_ids.identifier import FishIdentifier
from covewatch.fish_ids.models import AttemptStatus, FishId, FishIdAttempt
from covewatch.fish_ids.queries import get_own_fish_id
from covewatch.fish_ids.quota import complete_attempt, release_quota, reserve_quota
from covewatch.fish_ids.rules import rank_candidates
from covewatch.fish_ids.schemas import FishIdCreate, SpeciesCandidate
from covewatch.fishing.service import get_guide
from covewatch.lakes.access import load_lake
from covewatch.photos.processing import process_photo
from covewatch.photos.storage import PhotoSize, PhotoStorage
from covewatch.settings import MAX_FISH_ID_TIMEOUT_SECONDS
from covewatch.species.schemas import FishSpecies
from covewatch.species.service import list_species
from covewatch.upstream.client import ProviderError

logger = logging.getLogger(__name__)

# Covers the wait for the photo thread as well as the model call.
ATTEMPT_TIMEOUT_SECONDS = MAX_FISH_ID_TIMEOUT_SECONDS + 1
REPLAY_POLL_INTERVAL_SECONDS = 0.1


async def create_fish_id(
    session: AsyncSession,
    *,
    identifier: FishIdentifier,
    storage: PhotoStorage,
    user_id: UUID,
    is_pro: bool,
    fields: FishIdCreate,
    now: datetime,
) -> tuple[FishId, bool]:
    """Return the fish ID and whether this call created it."""
    known_species = await _list_known_species(session, fields.lake_id)
    attempt = await reserve_quota(session, client_id=fields.client_id, user_id=user_id, is_pro=is_pro, now=now)
    await session.commit()
    if attempt is None:
        return await _wait_for_result(session, fields.client_id, user_id), False

    try:
        jpegs_by_size, candidates = await _identify_photo(identifier, fields.file.file, known_species)
        photo_id = await storage.save_photo(jpegs_by_size) if candidates else None
    except Exception:
        await release_quota(session, attempt=attempt)
        await session.commit()
        raise

    if photo_id is None:
        await complete_attempt(session, attempt=attempt, status=AttemptStatus.NO_FISH)
        await session.commit()
        raise NoFishFoundError
    try:
        return await _store_result(session, attempt, candidates, photo_id=photo_id, lake_id=fields.lake_id), True
    except ApiError:
        await storage.delete_photo(photo_id)
        raise


async def _list_known_species(session: AsyncSession, lake_id: UUID | None) -> list[FishSpecies]:
    if lake_id is None:
        return []
    return (await get_guide(session, lake=await load_lake(session, lake_id=lake_id))).species


async def _identify_photo(
    identifier: FishIdentifier, upload: BinaryIO, known_species: Sequence[FishSpecies]
) -> tuple[dict[PhotoSize, bytes], list[SpeciesCandidate]]:
    try:
        async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS):
            jpegs_by_size = await process_photo(upload)
            candidates = await identifier.identify_fish(jpeg=jpegs_by_size[PhotoSize.FULL], known_species=known_species)
    except (ProviderError, TimeoutError) as error:
        logger.warning("Fish identification failed: %r", error)
        raise FishIdFailedError from error
    return jpegs_by_size, candidates


async def _store_result(
    session: AsyncSession,
    attempt: FishIdAttempt,
    candidates: Sequence[SpeciesCandidate],
    *,
    photo_id: UUID,
    lake_id: UUID | None,
) -> FishId:
    best_match, *alternatives = rank_candidates(candidates, await list_species(session))
    await complete_attempt(session, attempt=attempt, status=AttemptStatus.IDENTIFIED)
    fish_id = FishId(
        **dict(best_match),
        id=attempt.id,
        user_id=attempt.user_id,
        lake_id=lake_id,
        photo_id=photo_id,
        alternatives=[dict(alternative) for alternative in alternatives],
        created_at=attempt.created_at,
    )
    session.add(fish_id)
    return fish_id


async def _wait_for_result(session: AsyncSession, client_id: UUID, user_id: UUID) -> FishId:
    """A replay gets the outcome of the first request, whose model call can still be in progress."""
    deadline = monotonic() + ATTEMPT_TIMEOUT_SECONDS
    status_query = select(FishIdAttempt.status).filter_by(id=client_id, user_id=user_id)
    while (status := await session.scalar(status_query)) is AttemptStatus.PENDING and monotonic() < deadline:
        await session.commit()
        await asyncio.sleep(REPLAY_POLL_INTERVAL_SECONDS)

    if status is AttemptStatus.IDENTIFIED:
        return await get_own_fish_id(session, fish_id_id=client_id, user_id=user_id)
    raise NoFishFoundError if status is AttemptStatus.NO_FISH else FishIdFailedError
