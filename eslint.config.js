const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{js,jsx}", "test/**"];

/** Each directory of src/, and the paths that it must not import. */
const FORBIDDEN_IMPORTS = {
	components: ["app"],
	"components/!(screens)/**": ["components/screens/**"],
	"components/ui/**": ["components/!(ui)/**"],
	hooks: ["app", "components/screens"],
	services: ["app", "components", "hooks"],
	stores: ["app", "components", "hooks"],
	utils: ["app", "components", "hooks", "stores"],
	styles: ["app", "components", "hooks", "services", "stores"],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
	target: `./src/${target}`,
	from: sources.map((source) => `./src/${source}`),
	message: "Imports run one way: app, screens, feature components, ui, hooks, services.",
}));

const HERMES_MESSAGE = "Hermes lacks this API on at least one platform.";
const UNSUPPORTED_INTL_PROPERTIES = [
	"RelativeTimeFormat",
	"ListFormat",
	"DisplayNames",
	"Segmenter",
	"supportedValuesOf",
];
const NATIVE_ALERT = {
	name: "react-native",
	importNames: ["Alert"],
	message: "Use the in-app dialog.",
};

module.exports = defineConfig([
	globalIgnores([
		"server/",
		"**/dist/",
		"**/.expo/",
		"coverage/",
		"playwright-report/",
		"test-results/",
		"src/services/schema.d.ts",
	]),
	expoConfig,
	{
		rules: {
			"import/named": "error",
			"max-lines": ["error", { max: 300 }],
		},
	},
	{
		files: ["src/**/*.{js,jsx}"],
		ignores: TEST_FILES,
		plugins: { i18next },
		rules: {
			"no-console": "error",
			"i18next/no-literal-string": [
				"error",
				{
					mode: "jsx-only",
					"jsx-attributes": {
						include: ["title", "subtitle", "label", "placeholder", "message", "aria-label"],
					},
					callees: { exclude: [".*"] },
					"object-properties": { include: ["title", "label", "message"] },
					words: { exclude: [/^\P{L}*$/u, /^[a-z][\w:.-]*$/] },
				},
			],
			"import/no-restricted-paths": [
				"error",
				{ zones: [...importZones, { target: "./src", from: ["./dev", "./test", "./e2e"] }] },
			],
			"no-restricted-imports": [
				"error",
				NATIVE_ALERT,
				{ name: "axios", message: "Call the API through a module of src/services/." },
			],
			"no-restricted-properties": [
				"error",
				...UNSUPPORTED_INTL_PROPERTIES.map((property) => ({
					object: "Intl",
					property,
					message: HERMES_MESSAGE,
				})),
				...["formatToParts", "formatRange", "toSorted"].map((property) => ({
					property,
					message: HERMES_MESSAGE,
				})),
			],
			"no-restricted-syntax": [
				"error",
				{ selector: "Property[key.name=/^(notation|signDisplay)$/]", message: HERMES_MESSAGE },
				{
					selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
					message: "src/ has no web check: pass a stand-in from dev/index.js.",
				},
			],
		},
	},
	{
		files: ["src/services/**"],
		rules: { "no-restricted-imports": ["error", NATIVE_ALERT] },
	},
	{ files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{
		files: ["**/*.config.js", "scripts/**", "e2e/**"],
		languageOptions: { globals: globals.node },
		// A Playwright fixture destructures its first parameter, and calls a `use` that is no hook.
		rules: {
			"react-hooks/rules-of-hooks": "off",
			"no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
		},
	},
]);
