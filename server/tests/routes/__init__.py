"""Checks that run on every route of the API."""
