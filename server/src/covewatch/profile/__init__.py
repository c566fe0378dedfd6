"""The `/me` routes. Deleting an account needs the features that import `accounts`, so it cannot be there."""
