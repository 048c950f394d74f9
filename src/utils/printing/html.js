/**
 * @typedef {object} PrintDocument
 * @property {string} title
 * @property {(string | null | undefined)[]} details Lines under the title; empty ones are skipped.
 * @property {{ label: string, value: string }} [highlight] One large figure.
 * @property {{ title?: string, rows: import("../orderRows").Row[] }[]} sections
 * @property {(string | null | undefined)[]} [footer]
 */

/** 80 mm by 297 mm, in points. */
export const PAGE_SIZE = { width: 227, height: 842 };

const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

// A thermal printer has one colour, and prints on the middle 72 mm of the paper.
const STYLES = `
@page { size: 80mm 297mm; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { width: 80mm; padding: 5mm 4mm; color: #000; overflow-wrap: anywhere;
	font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
	font-variant-numeric: tabular-nums; }
header, footer { text-align: center; }
h1 { font-size: 15pt; }
h2 { margin-bottom: 1mm; font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; }
header h2 { margin: 3mm 0 0; }
section, footer { margin-top: 2.5mm; padding-top: 2.5mm; border-top: 1px dashed #000; }
.figure { font-size: 30pt; font-weight: 700; line-height: 1.1; }
.row { padding: 0.5mm 0; break-inside: avoid; }
.columns { display: flex; justify-content: space-between; gap: 3mm; }
.value { flex: none; max-width: 60%; text-align: right; }
.details { font-size: 0.85em; }
.emphasis { font-size: 13pt; font-weight: 700; }
`;

function escapeHtml(text) {
	return String(text).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** The only function that puts text into the page, so all text is escaped. */
function renderText(tag, text, className = "") {
	return text ? `<${tag} class="${className}">${escapeHtml(text)}</${tag}>` : "";
}

function renderParagraphs(texts = [], className = "") {
	return texts.map((text) => renderText("p", text, className)).join("");
}

function renderRow({ label, value, details, emphasis }) {
	const columns = renderText("span", label) + renderText("span", value, "value");
	return `<div class="row${emphasis ? " emphasis" : ""}">
		<div class="columns">${columns}</div>${renderParagraphs(details, "details")}</div>`;
}

function renderSection({ title, rows }) {
	return rows.length > 0
		? `<section>${renderText("h2", title)}${rows.map(renderRow).join("")}</section>`
		: "";
}

/** @param {PrintDocument} document */
export function renderPrintHtml({ title, details, highlight, sections, footer }) {
	const footerHtml = renderParagraphs(footer);
	return `<!DOCTYPE html><html><head><meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<style>${STYLES}</style></head><body>
		<header>${renderText("h1", title)}${renderParagraphs(details)}
		${renderText("h2", highlight?.label)}${renderText("p", highlight?.value, "figure")}</header>
		${sections.map(renderSection).join("")}
		${footerHtml && `<footer>${footerHtml}</footer>`}</body></html>`;
}
