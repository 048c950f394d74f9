def check_equal(label: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise SystemExit(f"FAILED {label}: expected {expected!r}, got {actual!r}")
    print(f"ok {label}")
