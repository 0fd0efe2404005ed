"""What the user reads about a result. German and English stand side by side, so neither can be missing."""
