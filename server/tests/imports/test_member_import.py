from sqlalchemy import select

from ambertill.models.members import PointsEntry
from tests.support.cafe import Cafe
from tests.support.imports import MEMBER_FILE, import_file, list_problems, load_members


def describe_members(cafe):
    return {(member.name, member.phone, member.points) for member in load_members(cafe).values()}


def test_members_arrive_with_their_opening_points_in_the_ledger(cafe):
    import_file(cafe, "members", MEMBER_FILE)

    entries = cafe.server.query(
        select(PointsEntry.member_id, PointsEntry.delta).filter_by(brand_id=cafe.brand_id)
    )
    assert describe_members(cafe) == {("Ana Ruiz", "555-0001", 120), ("Ben Cole", "555-0002", 0)}
    assert entries == [(load_members(cafe)["5550001"].id, 120)]


def test_an_existing_member_takes_the_name_but_no_points(cafe):
    cafe.add_member("Ana", phone="5550001")

    record = import_file(cafe, "members", MEMBER_FILE)

    assert (record["summary"]["addedCount"], record["summary"]["updatedCount"]) == (1, 1)
    assert ("Ana Ruiz", "5550001", 0) in describe_members(cafe)


def test_first_and_last_names_are_joined(cafe):
    import_file(cafe, "members", "First Name,Last Name,Phone Number\nAna,Ruiz,5550001\n")

    assert describe_members(cafe) == {("Ana Ruiz", "5550001", 0)}


def test_rows_without_a_usable_phone_are_reported(cafe):
    content = "Name,Phone\nAna,5550001\nBen,\nCara,555-0001\nDan,5.55E+09\n"

    record = import_file(cafe, "members", content)

    assert list_problems(record["rowErrors"]) == [
        (3, "phone_missing"),
        (4, "duplicate_phone"),
        (5, "rounded_identifier"),
    ]
    assert list(load_members(cafe)) == ["5550001"]


def test_a_row_without_a_name_keeps_the_existing_name(cafe):
    cafe.add_member("Ana", phone="5550001")

    import_file(cafe, "members", "Name,Phone\n,5550001\n,5550002\n")

    assert describe_members(cafe) == {("Ana", "5550001", 0), ("5550002", "5550002", 0)}


def test_fractional_and_negative_points_are_adjusted_and_reported(cafe):
    record = import_file(cafe, "members", "Name,Phone,Points\nAna,5550001,12.5\nBen,5550002,-3\n")

    assert describe_members(cafe) == {("Ana", "5550001", 12), ("Ben", "5550002", 0)}
    assert list_problems(record["rowWarnings"]) == [(2, "points_adjusted"), (3, "points_adjusted")]


def test_the_export_imports_back_to_the_same_members(server, cafe):
    import_file(cafe, "members", f"{MEMBER_FILE}@Cara,+34 600 000 001,1500\n007,07700900125,0\n")
    export = cafe.owner.get(f"/brands/{cafe.brand_id}/member-export")
    target = Cafe(server)

    record = import_file(target, "members", export.content)

    assert record["format"] == "ambertill_members"
    assert describe_members(target) == describe_members(cafe)
