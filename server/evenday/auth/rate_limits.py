"""Limits per client address are high, because a school or a mobile carrier shares one address."""

from datetime import timedelta

from evenday.core.rate_limits import RateLimit

SIGN_UP_PER_ADDRESS = RateLimit("sign_up_address", 100, timedelta(minutes=5))
SIGN_UP_PER_ACCOUNT = RateLimit("sign_up_account", 10, timedelta(minutes=15))

PASSWORD_PER_ADDRESS = RateLimit("password_address", 100, timedelta(minutes=5))
PASSWORD_PER_ACCOUNT = RateLimit("password_account", 10, timedelta(minutes=15))

CODE_PER_ADDRESS = RateLimit("code_address", 100, timedelta(minutes=5))
CODE_PER_ACCOUNT = RateLimit("code_account", 5, timedelta(minutes=15))
# At 5 per 15 minutes alone, a year of guessing would find a 6-digit code 4 times in 10.
CODE_PER_ACCOUNT_DAILY = RateLimit("code_account_daily", 20, timedelta(days=1))

RESET_PER_ADDRESS = RateLimit("reset_address", 60, timedelta(minutes=15))
RESET_MAIL_PER_ACCOUNT = RateLimit("reset_mail_account", 5, timedelta(hours=1))
