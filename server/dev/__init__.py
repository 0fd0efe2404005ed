"""The development entry with its stand-ins and sample data. The dreiwochen package never imports it."""
