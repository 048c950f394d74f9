import ListField from "./ListField";
import QueryView from "./QueryView";

/** A ListField whose options are the data of `query`. */
export default function QueryListField({ query, ...fieldProps }) {
	return (
		<QueryView compact query={query}>
			{(options) => <ListField options={options} {...fieldProps} />}
		</QueryView>
	);
}
