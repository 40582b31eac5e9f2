from datetime import date

from teeyori.core.errors import InvalidInputError

MINIMUM_AGE = 18
MAX_AGE = 120


def calculate_age(birth_date: date, today: date) -> int:
    """Return the age in whole years. A 29 February birthday is on 1 March in a common year."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)


def require_adult(birth_date: date, today: date) -> None:
    """Raise `InvalidInputError` unless `birth_date` is that of a living adult."""
    age = calculate_age(birth_date, today)
    if age < MINIMUM_AGE:
        raise InvalidInputError("underage", "You must be 18 or older.", field="birthDate")
    if age > MAX_AGE:
        raise InvalidInputError(
            "invalid_birth_date",
            f"birthDate {birth_date} gives an age above {MAX_AGE}",
            field="birthDate",
        )
