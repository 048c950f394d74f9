import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCartActions } from "../../hooks/useCart";
import { replaceLine, setLineQty } from "../../utils/cart";
import Divider from "../ui/Divider";
import EmptyState from "../ui/EmptyState";
import CartLine from "./CartLine";
import CartLoyalty from "./CartLoyalty";
import ItemOptionsSheet from "./ItemOptionsSheet";

/** The lines, member and coupon, shared by the cart sheet and the tablet's cart panel. */
export default function CartContents({ quote, onChooseMember, onEmptied }) {
	const { t } = useTranslation("pos");
	const { editCart } = useCartActions();
	const [editedLine, setEditedLine] = useState(null);

	function changeQty(line, qty) {
		editCart((cart) => setLineQty(cart, line.key, qty));
		if (qty === 0 && quote.lines.length === 1) {
			onEmptied?.();
		}
	}

	return (
		<>
			{quote.lines.length === 0 && (
				<EmptyState
					compact
					tone="neutral"
					icon="basket-outline"
					title={t("cart.emptyTitle")}
					message={t("cart.emptyMessage")}
				/>
			)}
			{quote.lines.map((line, index) => (
				<Fragment key={line.key}>
					{index > 0 && <Divider />}
					<CartLine
						line={line}
						onEdit={() => setEditedLine(line)}
						onChangeQty={(qty) => changeQty(line, qty)}
					/>
				</Fragment>
			))}
			<CartLoyalty quote={quote} onChooseMember={onChooseMember} />
			{editedLine && (
				<ItemOptionsSheet
					item={editedLine.item}
					line={editedLine}
					onSubmit={(line) => editCart((cart) => replaceLine(cart, editedLine.key, line))}
					onClose={() => setEditedLine(null)}
				/>
			)}
		</>
	);
}
