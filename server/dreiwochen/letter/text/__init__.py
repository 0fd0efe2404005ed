"""Facts from the recognised text of a letter."""
