const { execFile } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { promisify } = require("node:util");

const {
	DEV_DATABASE_URL,
	DEV_PORT,
	LOOPBACK,
	PYTHON,
	ROOT_DIRECTORY,
	SERVER_DIRECTORY,
	describeStack,
} = require("../../scripts/devStack");

const STARTUP_TIMEOUT_MS = 600_000;
const API_LOG_PATH = path.join(ROOT_DIRECTORY, "e2e-api.log");
const CHROMIUM_PATHS = [
	"/usr/bin/chromium-headless-shell",
	"/usr/bin/chromium",
	"/usr/bin/chromium-browser",
	"/Applications/Chromium.app/Contents/MacOS/Chromium",
];

/** With E2E_REUSE=1 the tests use the running `npm run dev`, and its database. */
const isReused = process.env.E2E_REUSE === "1";

function describeOwnStack() {
	const port = Number(process.env.E2E_PORT ?? 8181);
	const databaseUrl = new URL(DEV_DATABASE_URL);
	databaseUrl.pathname += `_e2e_${port}`;
	return describeStack({ port, databaseUrl: databaseUrl.href });
}

const stack = isReused
	? describeStack({ port: DEV_PORT, databaseUrl: DEV_DATABASE_URL })
	: describeOwnStack();

/** Runs a module of the server, such as `dev.add_staff`, against the stack's database. */
function runServerModule(moduleName, ...args) {
	const env = { ...process.env, ...stack.serverEnvironment };
	return promisify(execFile)(PYTHON, ["-m", moduleName, ...args], { cwd: SERVER_DIRECTORY, env });
}

function describeWebServers(databaseFlags) {
	const servers = [
		{
			command: `${PYTHON} -m dev.prepare_database --recreate ${databaseFlags} && ${stack.apiCommand} 2> "${API_LOG_PATH}"`,
			cwd: SERVER_DIRECTORY,
			env: stack.serverEnvironment,
			port: stack.ports.api,
		},
		{ command: `npx ${stack.inboxCommand}`, cwd: ROOT_DIRECTORY, port: stack.ports.inbox },
		{
			command: `npx expo export --platform web && npx sirv dist --single --quiet --host ${LOOPBACK} --port ${stack.ports.app}`,
			cwd: path.join(ROOT_DIRECTORY, "dev"),
			port: stack.ports.app,
		},
	];
	return servers.map((server) => ({ ...server, timeout: STARTUP_TIMEOUT_MS }));
}

/**
 * Returns the Playwright settings that the tests, the screenshots and the benchmark share.
 * `databaseFlags` tell `dev.prepare_database` what to put in the new database.
 */
function createBaseConfig({ databaseFlags = "" } = {}) {
	const ownStackConfig = {
		webServer: describeWebServers(databaseFlags),
		globalTeardown: require.resolve("./dropDatabase.js"),
	};
	return {
		...(isReused ? {} : ownStackConfig),
		outputDir: path.join(ROOT_DIRECTORY, "test-results"),
		fullyParallel: true,
		forbidOnly: Boolean(process.env.CI),
		reporter: "list",
		timeout: 120_000,
		expect: { timeout: 15_000 },
		use: {
			baseURL: stack.appUrl,
			viewport: { width: 390, height: 844 },
			locale: "en-US",
			reducedMotion: "reduce",
			actionTimeout: 20_000,
			screenshot: "only-on-failure",
			launchOptions: {
				executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(fs.existsSync),
			},
		},
	};
}

module.exports = { createBaseConfig, runServerModule, stack };
