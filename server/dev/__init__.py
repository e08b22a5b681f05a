"""Development tooling. The server itself never imports this package."""
