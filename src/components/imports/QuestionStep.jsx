import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import { SETTING_ANSWERS } from "../../utils/importRules";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChoiceTile from "../ui/ChoiceTile";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Header from "../ui/Header";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

/** Asks which way an ambiguous date or number reads. Neither answer is preselected. */
export default function QuestionStep({ record, isSaving, errorMessage, onAnswer }) {
	const { t } = useTranslation("imports");
	const { formatDate } = useFormatters();
	const isOnline = useIsOnline();
	const [answer, setAnswer] = useState(null);
	const { name, row, value, readings } = record.question;

	// A number is shown without grouping, which would make it as ambiguous as the file's.
	function describeReading(option) {
		const reading = readings[option];
		if (name === "dateOrder") {
			return reading ? formatDate(reading, "medium") : t("question.notADate");
		}
		const [whole, decimals] = reading.split(".");
		return decimals ? t("question.fraction", { whole, decimals }) : whole;
	}

	return (
		<Screen
			header={<Header title={t(`question.${name}.title`)} subtitle={record.fileName} />}
			footer={
				<>
					{errorMessage && <Notice tone="danger" message={errorMessage} />}
					<Button
						label={t("common:actions.continue")}
						loading={isSaving}
						disabled={!answer || !isOnline}
						onPress={() => onAnswer(answer)}
					/>
				</>
			}
		>
			<Card title={t("problems.row", { row })}>
				<FittedText variant="headline">{value}</FittedText>
				<Text tone="secondary">{t(`question.${name}.message`)}</Text>
				<Column gap="sm" role="radiogroup" aria-label={t(`question.${name}.title`)}>
					{SETTING_ANSWERS[name].map((option) => (
						<ChoiceTile
							key={option}
							label={t(`answers.${option}`)}
							detail={describeReading(option)}
							selected={option === answer}
							disabled={isSaving}
							onPress={() => setAnswer(option)}
						/>
					))}
				</Column>
			</Card>
		</Screen>
	);
}
