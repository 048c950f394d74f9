/** Returns what `coupon` takes off `subtotal`: a percentage rounds down, and both kinds are capped. */
export function calculateDiscount(coupon, subtotal) {
	const discount =
		coupon.kind === "percent"
			? Number((BigInt(subtotal) * BigInt(coupon.value)) / 100n)
			: coupon.value;
	return Math.min(discount, subtotal);
}
