from functools import partial

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.brands.currencies import load_currency_exponent
from ambertill.exports.columns import build_table
from ambertill.exports.csv_writer import CsvEncoder, CsvResponse, build_csv_response, stream_csv
from ambertill.exports.records import RECORD_EXPORTS, RecordQueries
from ambertill.exports.schemas import ExportName, ExportQuery
from ambertill.exports.streaming import generate_record_chunks, split_scope
from ambertill.exports.summaries import list_summary_sections
from ambertill.reports.scope import resolve_scope


async def export_csv(context: Context, name: ExportName, query: ExportQuery) -> CsvResponse:
    permission = Permission.VIEW_PROFIT if name is ExportName.PROFIT else Permission.VIEW_REPORTS
    scope = await resolve_scope(context, query, permission)
    exponent = await load_currency_exponent(context.session, scope.brand_id)
    file_name = f"{name}-{scope.start_date}-to-{scope.end_date}.csv"

    if name in RECORD_EXPORTS:
        select_rows = partial(RECORD_EXPORTS[name], RecordQueries(exponent))
        batch_scopes = await split_scope(context.session, scope)
        encoder = CsvEncoder(query.decimal_mark)
        header = encoder.encode_rows([select_rows(scope).selected_columns.keys()])
        session_factory = context.resources.session_factory
        chunks = generate_record_chunks(session_factory, select_rows, batch_scopes, encoder)
        return stream_csv(file_name, header, chunks)

    sections = await list_summary_sections(context.session, scope, name, query.interval)
    first_table, *other_tables = [build_table(*section, exponent) for section in sections]
    # An empty row separates the tables. One with no records is left out.
    rows = first_table + [row for table in other_tables if table[1:] for row in [[], *table]]
    return build_csv_response(file_name, rows[0], rows[1:], query.decimal_mark)
