from evenday.checkins.models import CheckIn
from evenday.checkins.schemas import LEVEL_FIELDS
from evenday.sync.collection import Collection, Version

# The app's fixed choices. Any other stressor was typed by the user.
PRESET_STRESSORS = frozenset({"Work", "School", "Money", "Health", "Family", "Relationships"})


def compute_combined_score(levels: list[int | None]) -> int | None:
    """Map the mean of `levels` (1 to 5) to 0..100, rounding half up; `None` if one is missing."""
    answers = [level for level in levels if level is not None]
    if len(answers) < len(levels):
        return None
    max_points = 4 * len(answers)
    points = sum(answers) - len(answers)
    return (200 * points + max_points) // (2 * max_points)


class CheckInCollection(Collection):
    topic = "checkins"
    model = CheckIn

    def derive_columns(self, write: Version) -> Version:
        return {"combined_score": compute_combined_score([write[name] for name in LEVEL_FIELDS])}

    def supersedes(self, incoming: Version, stored: Version) -> bool:
        """A quick or full check-in beats an imported one, whichever is later."""
        kinds = {incoming["kind"], stored["kind"]}
        if kinds in ({"imported", "quick"}, {"imported", "full"}):
            return bool(stored["kind"] == "imported")
        return super().supersedes(incoming, stored)

    def merge_versions(self, winner: Version, loser: Version) -> Version:
        """A quick check-in never clears the kind, stressors or note of a full one."""
        if (winner["kind"], loser["kind"]) != ("quick", "full"):
            return winner
        return winner | {
            "kind": "full",
            "stressors": winner["stressors"] or loser["stressors"],
            "note": winner["note"] or loser["note"],
        }

    def list_texts(self, version: Version) -> list[str | None]:
        own_stressors = [
            text for text in version["stressors"] or [] if text not in PRESET_STRESSORS
        ]
        return [version["note"], version["positive_text"], *own_stressors]


CHECK_INS = CheckInCollection()
