import { readdirSync } from "node:fs";
import js from "@eslint/js";
import stylistic from "@stylistic/eslint-plugin";
import jsdoc from "eslint-plugin-jsdoc";
import reactHooks from "eslint-plugin-react-hooks";
import typescript from "typescript-eslint";

/** The packages that each package may not import, so that imports run one way. */
const FORBIDDEN_PACKAGES = {
	Locales: ["protocol", "scripting", "engine", "mobile", "desktop"],
	Protocol: ["scripting", "engine", "mobile", "desktop"],
	Scripting: ["engine", "mobile", "desktop"],
	Engine: ["mobile", "desktop"],
	Mobile: ["desktop"],
	Desktop: ["mobile"]
};
const PORTABLE_PACKAGES = ["Locales", "Protocol", "Scripting", "Engine"];

/** Engine's folders, lowest first. A folder imports only from the rows above its own. */
const ENGINE_LAYERS = [
	["utils"],
	["types"],
	["clock"],
	["storage", "patterns", "layout", "launcher", "chat", "alerts"],
	["lines", "variables", "gauges"],
	["login", "automation"],
	["connection", "validation"],
	["commands", "mapper", "practice"],
	["plugins"],
	["session"],
	["client"],
	["transfer", "trial"],
	["public"]
];

function restrictImports(folder, files, morePatterns = []) {
	const patterns = [
		{ regex: `^@mud-client/(${FORBIDDEN_PACKAGES[folder].join("|")})(/|$)`, message: "Imports run one way: Mobile and Desktop, Engine, Scripting, Protocol." },
		{ regex: `\\.\\./(${Object.keys(FORBIDDEN_PACKAGES).join("|")})/`, message: "Import another package by its name." },
		{ regex: "^@mud-client/engine/.+/", message: "Import one of Engine's entry points, which are in Engine/src/public." },
		{ regex: "^(\\.\\./){3}", message: "An import climbs two folders at most." },
		...PORTABLE_PACKAGES.includes(folder)
			? [{ regex: "^(node:|react|expo)", message: "This package runs on every platform. Have the front end hand it what it needs." }]
			: [],
		...morePatterns
	];
	return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function restrictEngineFolder(folder) {
	const layer = ENGINE_LAYERS.findIndex(row => row.includes(folder));
	if (layer < 0) {
		throw new Error(`Give Engine/src/${folder} its place in ENGINE_LAYERS, in eslint.config.js.`);
	}
	const forbidden = ENGINE_LAYERS.slice(layer).flat().join("|");
	const message = "Engine's folders import only from lower layers. See ENGINE_LAYERS in eslint.config.js.";
	return restrictImports("Engine", `Engine/src/${folder}/**`, [{ regex: `^(\\.\\./)+(${forbidden})/|^@mud-client/engine/`, message }]);
}

const engineFolders = readdirSync(new URL("Engine/src", import.meta.url), { withFileTypes: true }).filter(entry => entry.isDirectory());

const importRules = [
	...Object.keys(FORBIDDEN_PACKAGES).map(folder => restrictImports(folder, `${folder}/src/**`)),
	...engineFolders.map(({ name }) => restrictEngineFolder(name))
];

export default typescript.config(
	{ ignores: ["**/dist", "**/coverage", "**/.expo", "Mobile/android", "Mobile/ios"] },
	js.configs.recommended,
	typescript.configs.recommended,
	stylistic.configs.customize({ indent: "tab", quotes: "double", semi: true, commaDangle: "never", braceStyle: "stroustrup" }),
	{
		plugins: { jsdoc },
		rules: {
			"curly": ["error", "all"],
			"eqeqeq": "error",
			"max-depth": ["error", 4],
			"max-params": ["error", 5],
			"no-control-regex": "off",
			"no-else-return": "error",
			"no-lonely-if": "error",
			"no-undef": "off",
			"no-unneeded-ternary": "error",
			"object-shorthand": "error",
			"@stylistic/arrow-parens": ["error", "as-needed"],
			"@stylistic/brace-style": ["error", "stroustrup"],
			"@stylistic/jsx-one-expression-per-line": "off",
			"@stylistic/max-len": ["error", { code: 160, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true }],
			"@stylistic/multiline-ternary": ["error", "always-multiline", { ignoreJSX: true }],
			"@stylistic/quotes": ["error", "double", { avoidEscape: true, allowTemplateLiterals: "always" }],
			"@stylistic/space-before-function-paren": ["error", { anonymous: "never", named: "never", asyncArrow: "always" }],
			"@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"jsdoc/check-alignment": "error",
			"jsdoc/check-tag-names": ["error", { typed: true }],
			"jsdoc/no-types": "error"
		}
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: ["**/tests/**"],
		rules: {
			"no-restricted-syntax": ["error", { selector: "TSAsExpression > TSAsExpression", message: "No double casts." }],
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }]
		}
	},
	{
		files: ["*/src/**"],
		rules: { "no-console": "error" }
	},
	{
		files: ["Mobile/src/**"],
		plugins: { "react-hooks": reactHooks },
		rules: {
			"react-hooks/exhaustive-deps": "error",
			"react-hooks/rules-of-hooks": "error"
		}
	},
	{
		// Metro, Babel and Jest load these as CommonJS.
		files: ["Mobile/*.js", "Mobile/tests/**", "**/*.cjs"],
		rules: { "@typescript-eslint/no-require-imports": "off" }
	},
	importRules
);
