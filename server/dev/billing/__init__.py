"""A fake billing provider, with its checkout routes and its management page."""
