from typing import Annotated

from fastapi import APIRouter, Query

from ambertill.auth.context import ContextDep
from ambertill.exports import service
from ambertill.exports.csv_writer import CsvResponse
from ambertill.exports.schemas import ExportName, ExportQuery

router = APIRouter(tags=["exports"])


@router.get("/exports/{name}", response_class=CsvResponse)
async def export_report(
    context: ContextDep, name: ExportName, query: Annotated[ExportQuery, Query()]
) -> CsvResponse:
    return await service.export_csv(context, name, query)
