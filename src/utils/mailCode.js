import { z } from "zod";

/** The code of an invitation or reset e-mail. Pasting the e-mail's whole link also works. */
export const mailCodeRule = z
	.string()
	.transform((text) => text.replace(/\s/g, "").replace(/^.*[?&]token=/, ""))
	.pipe(z.string().min(1).max(200));
