class Checklist:
    def __init__(self) -> None:
        self.has_failure = False

    def record_result(self, description: str, *, has_passed: bool) -> None:
        self.has_failure |= not has_passed
        print(f"{'ok' if has_passed else 'FAILED':<7}{description}", flush=True)

    def check_count(self, label: str, count: int, *, expected_count: int) -> None:
        self.record_result(f"{label}: {count} (expected {expected_count})", has_passed=count == expected_count)
