/** The box shared by text inputs and by fields that open a picker. */
export const createFieldStyles = ({ colors, radius, sizes, spacing }) => ({
	box: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: 14,
		borderRadius: radius.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
	},
	focused: { borderColor: colors.primaryFill },
	invalid: { borderColor: colors.danger },
	disabled: { opacity: 0.6 },
	value: { flex: 1 },
	multilineValue: { marginVertical: spacing.sm },
});
