import subprocess
import sys

from dev.databases import SERVER_DIRECTORY


def test_the_api_does_not_load_the_libraries_of_its_child_processes():
    command = [sys.executable, "-c", "import sys, ambertill.main; print(*sys.modules)"]

    modules = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).split()

    assert {"PIL", "openpyxl", "charset_normalizer"} & set(modules) == set()
