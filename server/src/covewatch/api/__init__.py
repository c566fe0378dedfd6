"""The dependencies, schemas and response helpers that the routers of all features share."""
