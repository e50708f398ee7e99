"""Makes `python -m tapaboard` the same as the `tapaboard` command."""

from tapaboard.cli import cli

if __name__ == "__main__":
    cli(prog_name="tapaboard")
