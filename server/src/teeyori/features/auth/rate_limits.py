from limits import RateLimitItemPerHour, RateLimitItemPerMinute

# These limit guessing. A successful sign-in resets them, so the owner does not reach them.
CODES_PER_EMAIL = RateLimitItemPerHour(10, namespace="codes-per-email")
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimitItemPerMinute(
    10, multiples=15, namespace="password-attempts-per-email"
)

# These are high because many phones share one carrier IP address.
CODES_PER_IP_ADDRESS = RateLimitItemPerHour(1000, namespace="codes-per-ip-address")
SIGN_INS_PER_IP_ADDRESS = RateLimitItemPerHour(2000, namespace="sign-ins-per-ip-address")
