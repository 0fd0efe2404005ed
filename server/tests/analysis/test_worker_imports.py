import subprocess
import sys

# sorted_tables raises NoReferencedTableError if a foreign key points to a model that was not imported.
RESOLVE_FOREIGN_KEYS = (
    "import dreiwochen.worker; from dreiwochen.core.database import Base; Base.metadata.sorted_tables"
)


def test_worker_process_imports_every_referenced_model():
    # The test process has imported all models through the API, so only a new one shows a gap.
    result = subprocess.run([sys.executable, "-c", RESOLVE_FOREIGN_KEYS], capture_output=True, check=False)

    assert result.returncode == 0, result.stderr.decode()
