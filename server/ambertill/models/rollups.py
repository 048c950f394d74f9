"""Sums of Completed orders, from which reports read."""
