const { spawnSync } = require("node:child_process");
const net = require("node:net");
const { concurrently } = require("concurrently");

const logins = require("../dev/logins.json");
const {
	DEV_DATABASE_URL,
	DEV_PORT,
	LOOPBACK,
	PYTHON,
	SERVER_DIRECTORY,
	describeStack,
} = require("./devStack");

const isLocalOnly = process.argv.includes("--localhost");
const stack = describeStack({
	port: DEV_PORT,
	databaseUrl: DEV_DATABASE_URL,
	apiHost: isLocalOnly ? LOOPBACK : "0.0.0.0",
});

function exitWithMessage(message) {
	console.error(message);
	process.exit(1);
}

function runPython(args, stdio) {
	const env = { ...process.env, ...stack.serverEnvironment };
	return spawnSync(PYTHON, args, { cwd: SERVER_DIRECTORY, env, stdio }).status === 0;
}

function isPortFree(port) {
	return new Promise((resolve) => {
		const server = net.createServer();
		server.once("error", () => resolve(false));
		server.listen(port, LOOPBACK, () => server.close(() => resolve(true)));
	});
}

async function checkPrerequisites() {
	if (!runPython(["-c", "import uvicorn"], "ignore")) {
		exitWithMessage(
			"The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
		);
	}
	for (const port of Object.values(stack.ports)) {
		if (!(await isPortFree(port))) {
			exitWithMessage(`Port ${port} is in use. Set DEV_PORT to the first of four free ports.`);
		}
	}
}

function printSummary() {
	console.log(`
Browser preview  http://localhost:${stack.ports.app}
API              ${stack.apiUrl}
Mail inbox       ${stack.inboxUrl}

Demo logins, all with the password ${logins.password}
${logins.users.map(({ role, email }) => `  ${role.padEnd(8)} ${email}`).join("\n")}
`);
}

async function startStack() {
	await checkPrerequisites();
	if (!runPython(["-m", "dev.prepare_database", "--demo"], "inherit")) {
		process.exit(1);
	}
	printSummary();

	const expoArguments = process.argv.slice(2).join(" ");
	const { result } = concurrently(
		[
			{
				name: "api",
				command: stack.apiCommand,
				cwd: SERVER_DIRECTORY,
				env: stack.serverEnvironment,
			},
			{ name: "mail", command: stack.inboxCommand },
			{
				name: "app",
				command: `node --require ./scripts/nodePolyfills.js node_modules/.bin/expo start dev --port ${DEV_PORT} ${expoArguments}`,
				// Metro cannot serve a lazy import from outside dev/, as view-shot makes in the preview.
				env: { EXPO_NO_TYPESCRIPT_SETUP: "1", EXPO_NO_METRO_LAZY: "1" },
				// Expo needs the terminal itself for its QR code and key commands.
				raw: true,
			},
		],
		{ killOthersOn: ["failure", "success"], successCondition: "first" },
	);
	await result.catch(() => process.exit(1));
}

startStack();
