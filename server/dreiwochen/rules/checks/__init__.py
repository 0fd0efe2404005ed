"""The five checks. Each is a decision table in which the first matching row wins."""
