import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import useHeldCarts from "../../hooks/useHeldCarts";
import { showToast } from "../../stores/useToastStore";
import { nameRule } from "../../utils/validation";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Sheet from "../ui/Sheet";
import useHeldCartName from "./useHeldCartName";

const schema = z.object({ name: nameRule });

export default function HoldCartSheet({ onHeld, onClose }) {
	const { t } = useTranslation("pos");
	const { holdCart } = useHeldCarts();
	const getHeldCartName = useHeldCartName();
	const form = useForm({
		resolver: zodResolver(schema),
		defaultValues: { name: getHeldCartName() },
	});

	const submit = form.handleSubmit(({ name }) => {
		holdCart(name);
		showToast(t("hold.done", { name }));
		onClose();
		onHeld?.();
	});

	return (
		<Sheet
			title={t("hold.title")}
			subtitle={t("hold.subtitle")}
			onClose={onClose}
			footer={<Button icon="pause" label={t("hold.action")} onPress={submit} />}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("hold.name")}
				autoCapitalize="words"
				selectTextOnFocus
				enterKeyHint="done"
				onSubmitEditing={submit}
			/>
		</Sheet>
	);
}
