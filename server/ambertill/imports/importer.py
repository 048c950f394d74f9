"""What the three kinds of import have in common."""

from abc import ABC, abstractmethod
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.imports.schemas import ImportSummary
from ambertill.models.imports import Import

# Receives the fraction of the writing that is done.
ReportProgress = Callable[[float], Awaitable[None]]


@dataclass
class Importer(ABC):
    """Compares a parsed file with the brand's data, within the transaction of `session`."""

    session: AsyncSession
    record: Import
    # Holds the parser's record files.
    directory: Path

    @abstractmethod
    async def preview(self) -> ImportSummary:
        """Return what `apply` would change, and write nothing but temporary tables."""

    @abstractmethod
    async def apply(self, now: datetime, report_progress: ReportProgress) -> ImportSummary:
        """Write the changes, and return them."""
