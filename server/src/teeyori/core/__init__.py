"""Infrastructure that every feature uses."""
