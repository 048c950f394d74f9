import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";

/** A Sheet that submits `apiForm`, from `useApiForm`. `submitButton` overrides Button props. */
export default function FormSheet({ apiForm, submitButton, children, ...sheetProps }) {
	const { t } = useTranslation("ui");
	const isOnline = useIsOnline();
	const { control, submit, isSubmitting, errorMessage } = apiForm;
	const { isDirty } = useFormState({ control });
	const message = errorMessage ?? (isOnline ? null : t("offline.title"));

	return (
		<Sheet
			isDirty={isDirty}
			footer={
				<>
					{message && <Notice tone="danger" message={message} />}
					<Button
						label={t("common:actions.save")}
						loading={isSubmitting}
						disabled={!isOnline}
						onPress={submit}
						{...submitButton}
					/>
				</>
			}
			{...sheetProps}
		>
			{children}
		</Sheet>
	);
}
