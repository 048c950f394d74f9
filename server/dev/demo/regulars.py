"""Which of the demo's members visit on a given day."""

from dataclasses import dataclass
from random import Random

from ambertill.models.members import Member

# The share of members, and the range of days ago on which they stopped coming.
DEPARTURES = [(0.58, (0, 0)), (0.17, (31, 85)), (0.25, (95, 330))]


@dataclass(frozen=True)
class Regular:
    """A member who visits from `joined_days_ago` to `left_days_ago`, at a relative `frequency`."""

    member: Member
    joined_days_ago: int
    left_days_ago: int
    frequency: float


def draw_regulars(generator: Random, members: list[Member], day_count: int) -> list[Regular]:
    """Return members of every segment. The first one is a loyal customer."""
    regulars = [Regular(members[0], joined_days_ago=220, left_days_ago=0, frequency=2)]
    shares, day_ranges = zip(*DEPARTURES, strict=True)
    for member in members[1:]:
        left_days_ago = generator.randint(*generator.choices(day_ranges, shares)[0])
        joined_days_ago = min(generator.randint(left_days_ago + 3, day_count + 40), day_count)
        frequency = min(generator.lognormvariate(-0.6, 1.1), 5)
        regulars.append(Regular(member, joined_days_ago, left_days_ago, frequency))
    return regulars


def draw_visitors(generator: Random, regulars: list[Regular], age_days: int) -> list[Member]:
    return [
        regular.member
        for regular in regulars
        if regular.joined_days_ago == age_days
        or (
            regular.joined_days_ago > age_days >= regular.left_days_ago
            and generator.random() < regular.frequency / 9
        )
    ]
