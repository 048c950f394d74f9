import { useTranslation } from "react-i18next";

import useStoreForm from "../../hooks/useStoreForm";
import { paymentMethodsSchema } from "../../utils/storeForms";
import { PAYMENT_METHOD_ICONS } from "../payment/paymentMethods";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";

const PAYMENT_METHODS = Object.keys(PAYMENT_METHOD_ICONS);

function PaymentMethodsField({ value: enabledMethods, error, onChange }) {
	const { t } = useTranslation("stores");

	function setEnabled(method, isEnabled) {
		onChange(
			PAYMENT_METHODS.filter((other) =>
				other === method ? isEnabled : enabledMethods.includes(other),
			),
		);
	}

	return (
		<Field error={error} hint={t("payments.hint")}>
			<RowGroup elevated>
				{PAYMENT_METHODS.map((method) => (
					<SwitchRow
						key={method}
						icon={PAYMENT_METHOD_ICONS[method]}
						label={t(`common:paymentMethod.${method}`)}
						value={enabledMethods.includes(method)}
						onChange={(isEnabled) => setEnabled(method, isEnabled)}
					/>
				))}
			</RowGroup>
		</Field>
	);
}

export default function PaymentMethodsSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const apiForm = useStoreForm({
		schema: paymentMethodsSchema,
		defaultValues: { paymentMethods: store.paymentMethods },
		onSaved: onClose,
	});

	return (
		<FormSheet title={t("payments.title")} apiForm={apiForm} onClose={onClose}>
			<FormField as={PaymentMethodsField} control={apiForm.control} name="paymentMethods" />
		</FormSheet>
	);
}
