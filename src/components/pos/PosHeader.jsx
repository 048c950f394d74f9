import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useBackButton from "../../hooks/useBackButton";
import { useCart } from "../../hooks/useCart";
import useHeldCarts from "../../hooks/useHeldCarts";
import useLayout from "../../hooks/useLayout";
import Column from "../ui/Column";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";

/**
 * The title and tools of POS above `children`, which replace the title in a short window.
 * While `search` is not null, it shows only the search field.
 */
export default function PosHeader({
	search,
	onChangeSearch,
	onChooseMember,
	onShowHeldCarts,
	children,
}) {
	const { t } = useTranslation("pos");
	const { isShort } = useLayout();
	const { heldCarts } = useHeldCarts();
	const hasMember = useCart((cart) => Boolean(cart.member));
	const isFocused = useIsFocused();
	useBackButton(() => onChangeSearch(null), isFocused && search !== null);

	if (search !== null) {
		return (
			<Row>
				<SearchField
					autoFocus
					label={t("search.label")}
					value={search}
					onChange={onChangeSearch}
					style={styles.search}
				/>
				<IconButton icon="close" label={t("search.close")} onPress={() => onChangeSearch(null)} />
			</Row>
		);
	}

	const actions = (
		<>
			{heldCarts.length > 0 && (
				<IconButton
					icon="pause-outline"
					label={t("held.open", { count: heldCarts.length })}
					count={heldCarts.length}
					onPress={onShowHeldCarts}
				/>
			)}
			<IconButton
				icon="search-outline"
				label={t("search.label")}
				onPress={() => onChangeSearch("")}
			/>
			<IconButton
				icon={hasMember ? "person" : "person-add-outline"}
				label={hasMember ? t("member.change") : t("member.add")}
				active={hasMember}
				onPress={onChooseMember}
			/>
		</>
	);

	if (isShort) {
		return (
			<Row>
				<Column fill>{children}</Column>
				{actions}
			</Row>
		);
	}
	return (
		<>
			<Header title={t("title")} actions={actions} />
			{children}
		</>
	);
}

const styles = StyleSheet.create({ search: { flex: 1 } });
