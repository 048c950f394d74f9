from tests.support.reports import get_report, select_fields


def test_best_sellers_rank_by_quantity_and_then_by_name(cafe):
    mocha, americano = cafe.add_item("Mocha", 500), cafe.add_item("americano", 300)
    cafe.sell([(mocha, 1), (cafe.latte, 2), (americano, 1)])

    best_sellers = get_report(cafe, "menu-ranking")["bestSellers"]

    assert select_fields(best_sellers, "name", "qty", "revenue") == [
        ("Latte", 2, 900),
        ("americano", 1, 300),
        ("Mocha", 1, 500),
    ]


def test_slow_movers_are_the_listed_items_with_unsold_ones_first(cafe):
    cafe.add_item("Tea", 300)
    cafe.add_item("Eggnog", 500, listed=False)
    cafe.add_item("Cider", 500, deleted_at=cafe.server.clock())
    cafe.sell()

    slow_movers = get_report(cafe, "menu-ranking")["slowMovers"]

    assert select_fields(slow_movers, "name", "qty") == [("Tea", 0), ("Latte", 2)]


def test_a_renamed_item_stays_one_row(cafe):
    cafe.sell()
    cafe.server.update(cafe.latte, name="Café latte")
    cafe.sell()

    best_sellers = get_report(cafe, "menu-ranking")["bestSellers"]

    assert select_fields(best_sellers, "name", "qty") == [("Café latte", 4)]


def test_a_deleted_item_keeps_its_sales(cafe):
    cafe.sell()
    cafe.owner.delete(f"/menu-items/{cafe.latte.id}").raise_for_status()

    assert select_fields(get_report(cafe, "menu-ranking")["bestSellers"], "name") == [("Latte",)]


def test_sales_stay_in_the_category_that_the_item_had(cafe):
    cafe.sell()
    cafe.server.update(cafe.latte, category_id=cafe.add_category("Coffee").id)
    cafe.sell([(cafe.latte, 1)])

    items = get_report(cafe, "categories")["items"]

    assert select_fields(items, "name", "revenue") == [("Drinks", 900), ("Coffee", 450)]


def test_two_lattes_make_a_profit_of_660(cafe):
    cafe.sell()

    report = get_report(cafe, "profit")

    assert select_fields([report], "revenue", "cost", "discount", "profit") == [(900, 240, 0, 660)]


def test_a_later_cost_edit_leaves_profit_unchanged(cafe):
    cafe.sell()
    cafe.server.update(cafe.latte, cost=400)

    assert get_report(cafe, "profit")["profit"] == 660


def test_profit_flags_items_sold_without_a_cost(cafe):
    cafe.sell([(cafe.latte, 1), (cafe.add_item("Water", 100), 3)])

    items = get_report(cafe, "profit")["items"]

    assert select_fields(items, "name", "uncostedQty") == [("Latte", 0), ("Water", 3)]


def test_profit_excluding_tax_leaves_out_inclusive_tax(cafe):
    cafe.update_store(tax_mode="inclusive", tax_rate=20)
    cafe.sell()

    report = get_report(cafe, "profit")

    assert (report["profit"], report["profitExcludingTax"]) == (660, 510)
    assert report["marginExcludingTax"] == 510 / 750


def test_exclusive_tax_does_not_change_profit(cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=20)
    cafe.sell(amount_due=1080)

    assert get_report(cafe, "profit")["profitExcludingTax"] == 660


def test_a_manager_who_was_granted_profit_sees_it(cafe):
    cafe.sell()
    manager = cafe.add_staff("manager", can_see_profit=True)

    assert get_report(cafe, "profit", client=manager)["profit"] == 660
