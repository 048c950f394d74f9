import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { fetchCouponIssues } from "../services/couponService";
import { showToast } from "../stores/useToastStore";
import { getOrderDetails } from "../utils/cart";
import { getUnusableReason } from "../utils/couponRules";
import { resolveCurrentStore } from "../utils/currentStore";
import { useCartActions } from "./useCart";
import useCurrentStore from "./useCurrentStore";
import useFormatters from "./useFormatters";
import useMenu from "./useMenu";
import useTables from "./useTables";

export const PAYMENT_CATALOG_KEY = ["paymentCatalog"];

/**
 * Refetches the menu and the store as Payment opens, and then keeps that copy. A card terminal may
 * have charged the amount on screen, so a later price must not replace it unnoticed: the server
 * refuses the checkout instead. If the refetch fails, the cached data is used.
 */
export default function usePaymentCatalog() {
	const queryClient = useQueryClient();
	const { store } = useCurrentStore();
	const { t } = useTranslation("pos");
	const { getToday } = useFormatters();
	const { getCart, editCart } = useCartActions();
	const menuQuery = useMenu();
	const tablesQuery = useTables();

	/** Drops a coupon that was spent elsewhere, or has expired, since it was applied. */
	async function checkCoupon() {
		const { member, couponIssue } = getCart();
		// Without an answer the coupon stays, and the server checks it at Confirm.
		const issues = couponIssue && (await fetchCouponIssues(member.id).catch(() => null));
		const issue = issues?.find(({ id }) => id === couponIssue.id);
		if (issue && !getCart().pendingCheckout && getUnusableReason(issue, Infinity, getToday())) {
			editCart((cart) => ({ ...cart, couponIssue: null }));
			showToast(t("coupon.droppedUnusable", { title: issue.coupon.title }), { tone: "primary" });
		}
	}

	/** Drops a table that was occupied or deleted since it was chosen. */
	async function checkTable() {
		const { data: tables, isSuccess } = await tablesQuery.refetch();
		const { tableId, tableLabel } = getOrderDetails(getCart());
		const isFree = tables?.some((table) => table.id === tableId && !table.occupiedOrderId);
		if (tableId && isSuccess && !isFree && !getCart().pendingCheckout) {
			editCart((cart) => ({ ...cart, table: null }));
			showToast(t("table.dropped", { label: tableLabel }), { tone: "primary" });
		}
	}

	async function fetchCatalog() {
		const [{ data: menu }] = await Promise.all([
			menuQuery.refetch(),
			queryClient.refetchQueries({ queryKey: ["me"] }),
			checkTable(),
			checkCoupon(),
		]);
		return {
			menu,
			store: resolveCurrentStore(queryClient.getQueryData(["me"]), store.id).store ?? store,
		};
	}

	const { data, isFetching } = useQuery({
		queryKey: PAYMENT_CATALOG_KEY,
		queryFn: fetchCatalog,
		staleTime: Infinity,
		gcTime: 0,
		refetchOnMount: "always",
		refetchOnReconnect: false,
	});

	return {
		menu: data?.menu ?? menuQuery.data,
		store: data?.store ?? store,
		isRefreshing: isFetching,
	};
}
