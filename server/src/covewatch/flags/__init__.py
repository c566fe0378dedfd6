"""The flag state and the auto-hide rule that hazards and fuel reports share."""
