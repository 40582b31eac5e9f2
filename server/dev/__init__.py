"""The development server, its sample data and its fake providers. None of it is released."""
