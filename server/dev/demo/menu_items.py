"""The demo café's menu. Amounts are US cents; `photo` names a file in photos/."""

from typing import NamedTuple


class DemoOptionGroup(NamedTuple):
    name: str
    min_selections: int
    max_selections: int
    price_deltas: dict[str, int]


class DemoItem(NamedTuple):
    name: str
    price: int
    cost: int
    photo: str
    option_groups: tuple[DemoOptionGroup, ...] = ()
    featured: bool = False
    listed: bool = True


SIZE = DemoOptionGroup("Size", 1, 1, {"Small": 0, "Medium": 50, "Large": 100})
EXTRAS = DemoOptionGroup("Extras", 0, 2, {"Oat milk": 60, "Extra shot": 90, "Vanilla": 50})
MILK = DemoOptionGroup("Milk", 0, 1, {"Oat milk": 60, "Almond milk": 60, "Skim milk": 0})
SWEETNESS = DemoOptionGroup("Sweetness", 1, 1, {"Regular": 0, "Half": 0, "Unsweetened": 0})
SPREAD = DemoOptionGroup("Spread", 0, 1, {"Butter": 0, "Cream cheese": 75, "Jam": 50})
TOPPINGS = DemoOptionGroup("Toppings", 0, 3, {"Berries": 150, "Banana": 100, "Bacon": 250})
BREAD = DemoOptionGroup("Bread", 1, 1, {"Sourdough": 0, "Rye": 0, "Gluten-free": 100})
PROTEIN = DemoOptionGroup("Protein", 0, 1, {"Chicken": 350, "Salmon": 450, "Egg": 150})
SIDE = DemoOptionGroup("Side", 1, 1, {"Fries": 0, "Salad": 100, "No side": -150})

MENU = {
    "Coffee": [
        DemoItem("Latte", 450, 120, "hot-beverage", (SIZE, EXTRAS), featured=True),
        DemoItem("Espresso", 300, 55, "hot-beverage"),
        DemoItem("Americano", 350, 60, "hot-beverage"),
        DemoItem("Cappuccino", 450, 110, "hot-beverage", (SIZE, EXTRAS)),
        DemoItem("Mocha", 525, 150, "chocolate-bar", (SIZE, EXTRAS)),
        DemoItem("Cold brew", 475, 85, "cup-with-straw", (MILK,)),
        DemoItem("Affogato", 575, 170, "ice-cream"),
        DemoItem("Pumpkin latte", 575, 160, "jack-o-lantern", (SIZE,), listed=False),
    ],
    "Tea": [
        DemoItem("Matcha", 525, 145, "teacup", (MILK,), featured=True),
        DemoItem("Milk tea", 550, 130, "bubble-tea", (SIZE, SWEETNESS)),
        DemoItem("Earl Grey", 375, 45, "teapot"),
        DemoItem("Yerba mate", 400, 60, "mate"),
        DemoItem("Peach iced tea", 425, 70, "peach"),
    ],
    "Juices": [
        DemoItem("Orange juice", 500, 175, "tangerine"),
        DemoItem("Lemonade", 400, 70, "lemon"),
        DemoItem("Berry smoothie", 675, 230, "strawberry"),
        DemoItem("Mango cooler", 625, 195, "tropical-drink"),
    ],
    "Bakery": [
        DemoItem("Croissant", 375, 105, "croissant", featured=True),
        DemoItem("Bagel", 425, 95, "bagel", (SPREAD,)),
        DemoItem("Donut", 325, 70, "doughnut"),
        DemoItem("Cookie", 275, 55, "cookie"),
        DemoItem("Pretzel", 350, 80, "pretzel"),
        DemoItem("Baguette", 400, 90, "baguette"),
        DemoItem("Banana bread", 395, 95, "bread"),
    ],
    "Breakfast": [
        DemoItem("Avocado toast", 950, 340, "avocado", (BREAD,), featured=True),
        DemoItem("Pancakes", 875, 190, "pancakes", (TOPPINGS,)),
        DemoItem("Waffles", 895, 210, "waffle", (TOPPINGS,)),
        DemoItem("Fried eggs", 795, 215, "cooking", (BREAD,)),
        DemoItem("Granola bowl", 725, 225, "bowl-with-spoon"),
    ],
    "Lunch": [
        DemoItem("Club sandwich", 950, 335, "sandwich", (BREAD,)),
        DemoItem("Garden salad", 875, 260, "green-salad", (PROTEIN,)),
        DemoItem("Cheeseburger", 1350, 560, "hamburger", (SIDE,)),
        DemoItem("Falafel pita", 975, 285, "stuffed-flatbread"),
        DemoItem("Chicken wrap", 1025, 380, "burrito"),
        DemoItem("Daily soup", 695, 170, "pot-of-food"),
        DemoItem("Tomato pasta", 1250, 320, "spaghetti", (PROTEIN,)),
    ],
    "Desserts": [
        DemoItem("Shortcake", 600, 185, "shortcake"),
        DemoItem("Apple pie", 575, 160, "pie"),
        DemoItem("Cupcake", 395, 90, "cupcake"),
        DemoItem("Flan", 495, 110, "custard"),
    ],
}
