"""Applies a member file."""

from datetime import datetime

from sqlalchemy import text

from ambertill.imports.importer import Importer, ReportProgress
from ambertill.imports.schemas import ImportSummary
from ambertill.imports.staging import stage_records

OPENING_BALANCE_NOTE = "Opening balance"

COUNT_MEMBERS = text("""
    SELECT count(*) FILTER (WHERE m.id IS NULL) AS added_count,
        count(*) FILTER (WHERE s.name <> m.name) AS updated_count,
        count(*) FILTER (WHERE coalesce(s.name, m.name) = m.name) AS unchanged_count
    FROM staged_members s
    LEFT JOIN members m ON m.brand_id = :brand_id AND m.phone_digits = s.phone_digits
""")

# Opening points go only to a member that this statement creates. An entry takes its member's
# id, which is as unique and as time-ordered as a new one.
INSERT_MEMBERS = text("""
    WITH created AS (
        INSERT INTO members
            (id, brand_id, name, phone, phone_digits, points, total_spend, visits, created_at)
        SELECT id, :brand_id, coalesce(name, phone), phone, phone_digits, points, 0, 0, :now
        FROM staged_members
        ON CONFLICT (brand_id, phone_digits) WHERE phone_digits IS NOT NULL DO NOTHING
        RETURNING id, points
    )
    INSERT INTO points_entries (id, brand_id, member_id, delta, reason, note, at)
    SELECT id, :brand_id, id, points, 'adjust', :note, :now FROM created WHERE points > 0
""").bindparams(note=OPENING_BALANCE_NOTE)

RENAME_MEMBERS = text("""
    WITH locked AS (
        SELECT m.id, s.name
        FROM members m JOIN staged_members s USING (phone_digits)
        WHERE m.brand_id = :brand_id AND s.name <> m.name
        ORDER BY m.id FOR NO KEY UPDATE OF m
    )
    UPDATE members m
    SET name = locked.name, former_names = array_remove(m.former_names, m.name) || m.name
    FROM locked WHERE m.id = locked.id
""")


class MembersImporter(Importer):
    async def preview(self) -> ImportSummary:
        await stage_records(self.session, "staged_members", self.directory)
        counts = await self.session.execute(COUNT_MEMBERS, {"brand_id": self.record.brand_id})
        return ImportSummary.model_validate(counts.one())

    async def apply(self, now: datetime, report_progress: ReportProgress) -> ImportSummary:
        summary = await self.preview()
        await report_progress(0.2)
        parameters = {"brand_id": self.record.brand_id, "now": now}
        await self.session.execute(INSERT_MEMBERS, parameters)
        await self.session.execute(RENAME_MEMBERS, parameters)
        return summary
