import useTheme from "../../hooks/useTheme";
import Ticket from "./Ticket";
import TicketSection from "./TicketSection";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Text from "../ui/Text";

/** Shows a PrintDocument as paper, so that the screen, a shared image and a print agree. */
export default function DocumentTicket({ ref, document }) {
	const { paper } = useTheme();
	const { title, details, highlight, sections, footer } = document;
	const filledSections = sections.filter(({ rows }) => rows.length > 0);

	return (
		<Ticket ref={ref} title={title} subtitle={details.filter(Boolean).join("\n")}>
			<Column gap="none">
				<Text variant="label" color={paper.textSecondary} align="center">
					{highlight.label}
				</Text>
				<FittedText variant="headline" color={paper.primary} align="center">
					{highlight.value}
				</FittedText>
			</Column>
			{filledSections.map((section, index) => (
				<TicketSection
					key={index}
					title={section.title}
					rows={section.rows}
					notched={index === 0}
				/>
			))}
			<TicketSection>
				<Text variant="caption" color={paper.textSecondary} align="center">
					{footer.filter(Boolean).join("\n")}
				</Text>
			</TicketSection>
		</Ticket>
	);
}
