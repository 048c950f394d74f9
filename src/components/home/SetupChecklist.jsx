import { useTranslation } from "react-i18next";

import useRoutes from "../../hooks/useRoutes";
import Badge from "../ui/Badge";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** `flag` is the field of `setup` that completes the step. The first sale removes the checklist. */
const STEPS = [
	{ name: "menu", flag: "hasMenuItem", route: "Menu", icon: "fast-food-outline", tone: "primary" },
	{ name: "tables", flag: "hasTable", route: "Tables", icon: "restaurant-outline", tone: "info" },
	{ name: "staff", flag: "hasStaff", route: "Staff", icon: "person-add-outline", tone: "accent" },
	{ name: "sale", route: "Pos", icon: "cash-outline", tone: "primary" },
];

export default function SetupChecklist({ setup }) {
	const { t } = useTranslation("home");
	const { canOpen, openRoute } = useRoutes();
	const steps = STEPS.filter(({ route }) => canOpen(route));
	const doneCount = steps.filter(({ flag }) => setup[flag]).length;

	return (
		<RowGroup
			title={t("setup.title")}
			accessory={
				<Badge tone="primary" label={t("setup.progress", { doneCount, stepCount: steps.length })} />
			}
		>
			{steps.map(({ name, flag, route, icon, tone }) => (
				<ListRow
					key={name}
					icon={setup[flag] ? "checkmark" : icon}
					tone={setup[flag] ? "success" : tone}
					title={t(`setup.${name}.title`)}
					subtitle={setup[flag] ? t("setup.done") : t(`setup.${name}.hint`)}
					onPress={() => openRoute(route)}
				/>
			))}
		</RowGroup>
	);
}
