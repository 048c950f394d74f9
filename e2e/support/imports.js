/** Answers the Import screen's file picker with a CSV file of `lines`. */
async function chooseCsvFile(page, buttonName, fileName, lines) {
	const chooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: buttonName }).click();
	const buffer = Buffer.from(lines.join("\r\n"));
	await (await chooser).setFiles({ name: fileName, mimeType: "text/csv", buffer });
}

module.exports = { chooseCsvFile };
