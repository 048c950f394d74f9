import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import useFormatters from "../../hooks/useFormatters";
import { createMoneyRule } from "../../utils/numberRules";
import { calculatePercentage } from "../../utils/pricing";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";

/** The store's tip `percentages` of `total`, no tip, or a custom amount. `tip` is an amount. */
export default function TipPicker({ total, percentages, tip, onChange }) {
	const { t } = useTranslation("payment");
	const { formatPercent } = useFormatters();
	const [isEnteringAmount, setIsEnteringAmount] = useState(false);
	const choices = [
		{ label: t("tip.none"), amount: 0 },
		...percentages.map((percent) => ({
			label: formatPercent(percent / 100),
			amount: calculatePercentage(total, percent),
		})),
	];
	const selectedChoice = choices.find(({ amount }) => amount === tip);

	return (
		<>
			<Row wrap gap="xs" role="radiogroup" aria-label={t("tip.label")} style={styles.choices}>
				{choices.map((choice) => (
					<Chip
						key={choice.label}
						label={choice.label}
						selected={choice === selectedChoice}
						onPress={() => onChange(choice.amount)}
						fill
					/>
				))}
				<Chip
					label={t("tip.custom")}
					selected={!selectedChoice}
					onPress={() => setIsEnteringAmount(true)}
					fill
				/>
			</Row>
			{isEnteringAmount && (
				<CustomTipSheet tip={tip} onChange={onChange} onClose={() => setIsEnteringAmount(false)} />
			)}
		</>
	);
}

function CustomTipSheet({ tip, onChange, onClose }) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const form = useForm({
		resolver: zodResolver(z.object({ tip: createMoneyRule({ formatMoney }) })),
		defaultValues: { tip: tip || null },
	});

	const submit = form.handleSubmit((values) => {
		onChange(values.tip);
		onClose();
	});

	return (
		<Sheet
			title={t("tip.customTitle")}
			onClose={onClose}
			footer={<Button label={t("tip.add")} onPress={submit} />}
		>
			<FormField
				as={MoneyField}
				control={form.control}
				name="tip"
				label={t("tip.amount")}
				autoFocus
				onSubmitEditing={submit}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({ choices: { rowGap: 0 } });
