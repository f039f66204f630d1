"""Limits per client address are high, because a school or a mobile carrier shares one address."""

from datetime import timedelta

from evenday.core.rate_limits import RateLimit

SIGN_UP_PER_ADDRESS = RateLimit("sign_up_address", 100, timedelta(minutes=5))
SIGN_UP_PER_ACCOUNT = RateLimit("sign_up_account", 10, timedelta(minutes=15))

PASSWORD_PER_ADDRESS = RateLimit("password_address", 100, timedelta(minutes=5))
# The strict limit is per e-mail and address, so one client cannot lock the account's owner out.
SIGN_IN_PER_ACCOUNT_AND_ADDRESS = RateLimit("sign_in_account_address", 10, timedelta(minutes=15))
SIGN_IN_PER_ACCOUNT = RateLimit("sign_in_account", 100, timedelta(hours=1))
CONFIRMATION_PER_ACCOUNT = RateLimit("confirmation_account", 10, timedelta(minutes=15))

CODE_PER_ADDRESS = RateLimit("code_address", 100, timedelta(minutes=5))
CODE_PER_ACCOUNT = RateLimit("code_account", 5, timedelta(minutes=15))
# At 5 per 15 minutes alone, a year of guessing would find a 6-digit code 4 times in 10.
TOTP_PER_ACCOUNT_DAILY = RateLimit("totp_account_daily", 20, timedelta(days=1))

RESET_PER_ADDRESS = RateLimit("reset_address", 60, timedelta(minutes=15))
# The window is a reset token's lifetime, so a refused owner already has a valid link.
RESET_MAIL_PER_ACCOUNT = RateLimit("reset_mail_account", 3, timedelta(minutes=30))
