"""Loads a Vosk model with the same decoder options for every language and version."""

import os
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory

import vosk

# Some models ship with --lattice-beam=2, which rounds nearly every confidence to 1. These are the
# values that Vosk uses for a model without a configuration file.
DECODER_OPTIONS = "\n--beam=13\n--lattice-beam=6\n--max-active=7000\n"
CONFIGURATION_PATH = "conf/model.conf"


def load_vosk_model(model_directory: Path) -> vosk.Model:
    """Vosk reads options only from the model's directory, so this loads a symlinked copy of it."""
    with TemporaryDirectory() as temporary_directory:
        copy_directory = Path(temporary_directory) / "model"
        shutil.copytree(model_directory.resolve(), copy_directory, copy_function=os.symlink)
        configuration_file = copy_directory / CONFIGURATION_PATH
        if configuration_file.exists():
            configuration = configuration_file.read_text() + DECODER_OPTIONS
            # The copy has the permissions of the original, which may be read-only.
            configuration_file.parent.chmod(0o700)
            configuration_file.unlink()
            configuration_file.write_text(configuration)
        return vosk.Model(str(copy_directory))
