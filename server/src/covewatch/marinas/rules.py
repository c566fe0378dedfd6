from datetime import timedelta

MIN_PRICE_PER_GAL = 1
MAX_PRICE_PER_GAL = 15
PRICE_DECIMAL_PLACES = 3
MIN_REPORT_INTERVAL = timedelta(hours=6)
MAX_CURRENT_REPORT_AGE = timedelta(days=14)
