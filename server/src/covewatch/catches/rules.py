from datetime import timedelta

FREE_CATCH_LIMIT = 25
MAX_LENGTH_IN = 100
MAX_WEIGHT_LB = 200
MAX_NOTE_LENGTH = 1000
# A phone whose clock is slightly ahead must be able to log a catch at its current time.
MAX_CLOCK_SKEW = timedelta(minutes=15)
