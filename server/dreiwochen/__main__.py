import typer

from dreiwochen.commands.assess_case import assess_case_command
from dreiwochen.commands.create_operator import create_operator_command
from dreiwochen.commands.read_letter import read_letter_command

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.command("read-letter")(read_letter_command)
cli.command("assess-case")(assess_case_command)
cli.command("create-operator")(create_operator_command)

if __name__ == "__main__":
    cli(prog_name="dreiwochen")
