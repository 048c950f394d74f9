const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON = ".venv/bin/python";
const LOOPBACK = "127.0.0.1";

const DEV_PORT = Number(process.env.DEV_PORT ?? 8081);
const DEV_DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///ambertill";

/**
 * Describes the app, API and mail inbox on four consecutive ports from `port`.
 * dev/index.js relies on the API's port being the app's plus one.
 */
function describeStack({ port, databaseUrl, apiHost = LOOPBACK }) {
	const ports = { app: port, api: port + 1, smtp: port + 2, inbox: port + 3 };

	return {
		ports,
		appUrl: `http://${LOOPBACK}:${ports.app}`,
		apiUrl: `http://${LOOPBACK}:${ports.api}`,
		inboxUrl: `http://${LOOPBACK}:${ports.inbox}`,
		serverEnvironment: {
			DATABASE_URL: databaseUrl,
			SECRET_KEY: process.env.SECRET_KEY ?? "ambertill-development-key-not-for-production",
			SMTP_HOST: LOOPBACK,
			SMTP_PORT: String(ports.smtp),
			SMTP_SECURITY: "none",
			MAIL_FROM: "Ambertill <no-reply@example.com>",
		},
		apiCommand: `${PYTHON} -m uvicorn dev.app:create_dev_app --factory --no-access-log --host ${apiHost} --port ${ports.api}`,
		inboxCommand: `maildev --silent --ip ${LOOPBACK} --smtp ${ports.smtp} --web-ip ${LOOPBACK} --web ${ports.inbox}`,
	};
}

module.exports = {
	DEV_DATABASE_URL,
	DEV_PORT,
	LOOPBACK,
	PYTHON,
	ROOT_DIRECTORY,
	SERVER_DIRECTORY,
	describeStack,
};
