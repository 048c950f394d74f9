import { useTranslation } from "react-i18next";

import useErrorMessage from "../../hooks/useErrorMessage";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import QueryView from "../ui/QueryView";

/** Renders `children(items)` for an infinite query inside a scrolling screen, with "Show more". */
export default function HistoryList({ query, empty, children }) {
	const { t } = useTranslation("members");
	const getErrorMessage = useErrorMessage();

	return (
		<QueryView compact query={query}>
			{({ pages }) => (
				<>
					{pages[0].items.length === 0 ? empty : children(pages.flatMap((page) => page.items))}
					{query.isFetchNextPageError && (
						<Notice tone="danger" message={getErrorMessage(query.error)} />
					)}
					{query.hasNextPage && (
						<Button
							variant="ghost"
							label={t("profile.showMore")}
							loading={query.isFetchingNextPage}
							onPress={query.fetchNextPage}
						/>
					)}
				</>
			)}
		</QueryView>
	);
}
