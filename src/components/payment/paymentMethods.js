export const PAYMENT_METHOD_ICONS = {
	cash: "cash-outline",
	card_terminal: "card-outline",
	qr_wallet: "qr-code-outline",
	other: "wallet-outline",
};
