import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import { IMPORT_KINDS } from "../../utils/importRules";
import Card from "../ui/Card";
import ChoiceTile from "../ui/ChoiceTile";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import ListField from "../ui/ListField";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Chooses what to import. `upload` is the result of `useImportUpload`. */
export default function UploadCard({ upload }) {
	const { t } = useTranslation("imports");
	const { stores } = useCurrentStore();
	const { kind, isUploading } = upload;

	return (
		<Card title={t("upload.title")}>
			<Row align="stretch" role="radiogroup" aria-label={t("upload.title")}>
				{Object.entries(IMPORT_KINDS).map(([value, { icon }]) => (
					<ChoiceTile
						key={value}
						label={t(`kinds.${value}`)}
						icon={icon}
						selected={value === kind}
						disabled={isUploading}
						onPress={() => upload.setKind(value)}
						style={styles.tile}
					/>
				))}
			</Row>
			<Text>{t(`upload.description.${kind}`)}</Text>
			{kind === "sales" && stores.length > 1 && (
				<ListField
					label={t("upload.store")}
					options={stores.map(({ id, name }) => ({ value: id, label: name }))}
					value={upload.storeId}
					disabled={isUploading}
					onChange={upload.setStoreId}
				/>
			)}
			<Column gap="sm">
				<Hint icon="sparkles-outline" text={t(`upload.formats.${kind}`)} />
				<Hint icon="shield-checkmark-outline" text={t("upload.safety")} />
			</Column>
		</Card>
	);
}

function Hint({ icon, text }) {
	return (
		<Row align="flex-start">
			<Icon name={icon} size={18} tone="secondary" />
			<Text variant="caption" tone="secondary" style={styles.hint}>
				{text}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	tile: { flex: 1, minHeight: 76 },
	hint: { flex: 1 },
});
