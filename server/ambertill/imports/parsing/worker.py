"""The entry point of the worker process."""

import sys

from ambertill.body_limits import BYTES_PER_MEGABYTE
from ambertill.imports.parsing.job import ParsedFile, ParseJob
from ambertill.imports.parsing.problems import FileError

# The libraries build a whole row before its width can be checked, and one row can fill a file.
MAX_MEMORY_MEGABYTES = 1024


def limit_process_memory() -> None:
    if sys.platform == "linux":
        import resource

        _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
        if hard_limit == resource.RLIM_INFINITY:
            limit = MAX_MEMORY_MEGABYTES * BYTES_PER_MEGABYTE
            resource.setrlimit(resource.RLIMIT_DATA, (limit, hard_limit))


def parse_file_in_worker(job: ParseJob) -> ParsedFile:
    # The API imports this module to name the function, and must not load the parser's libraries.
    from ambertill.imports.parsing.conversion import parse_file

    limit_process_memory()
    try:
        return parse_file(job)
    except MemoryError:
        message = f"Reading the file needs more than {MAX_MEMORY_MEGABYTES} MB of memory"
    raise FileError("file_too_complex", message)
