import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { foldersWith, ROOT, run, say, ToolError } from "../Workspace.js";
import { buildAll, COMMAND_FILE } from "./Build";
import { mendGlobalGitInstall } from "./GitInstall";
import { drawIcons } from "./Icons";
import { checkPhoneBuilds } from "./PhoneBuilds";
import { ensureChromium, provide } from "./Programs";

type Task = (parameters: string[]) => void | Promise<void>;

const PARENT_CHECK_MS = 250;

const DIALER_TEST = "Mobile/tests/android/Dialer.test.ts";

/** Programs that npm does not carry, and the test files that need them. */
const TEST_PROGRAMS = [
	{ program: "lua5.3", debianPackage: "lua5.3", files: ["Scripting/tests/sandbox/Reference.test.ts"] },
	{ program: "javac", debianPackage: "default-jdk-headless", files: [DIALER_TEST] },
	{ program: "openssl", debianPackage: "openssl", files: [DIALER_TEST, "Desktop/tests/play/Tls.test.ts", "Mobile/tests/browser/tls.test.ts"] }
];

/** The clients that the benchmarks compare with, by program and Debian package. */
const PEERS = [["tf5", "tf5"], ["tt++", "tintin++"]] as const;

/** Stopping npm stops only the shell between it and this process, and a launcher left behind would keep its port. */
function endWithParent(): void {
	const parent = process.ppid;
	setInterval(() => process.ppid === parent || process.exit(), PARENT_CHECK_MS).unref();
}

function lint(parameters: string[]): void {
	say("Linting…");

	// Oxlint only looks for import cycles. ESLint's plugins for that are slow, and pass over imports of types.
	run("oxlint", []);
	run("eslint", [".", "--max-warnings", "0", ...parameters]);
}

function typecheck(parameters: string[]): void {
	for (const folder of foldersWith("tsconfig.json")) {
		say(`Checking the types of ${folder}…`);
		run("tsc", ["--project", folder, ...parameters]);
	}
}

function testNative(parameters: string[]): void {
	run("jest", parameters, { folder: "Mobile" });
}

/** Everything; or, given arguments, only Vitest with them. */
async function test(parameters: string[]): Promise<void> {
	const everything = parameters.length === 0;
	if (everything) {
		lint([]);
		typecheck([]);
	}
	const missing = TEST_PROGRAMS.filter(({ program, debianPackage }) => !provide(program, debianPackage));
	if (missing.length > 0 && process.env.CI) {
		throw new ToolError(`The tests need these on the path: ${missing.map(({ program }) => program).join(", ")}.`);
	}
	await ensureChromium();
	await buildAll();
	run("vitest", ["run", ...missing.flatMap(({ files }) => files).flatMap(file => ["--exclude", file]), ...parameters]);
	if (everything) {
		testNative([]);
	}
	for (const { program, files } of missing) {
		say(`\nNOT RUN: ${files.join(", ")}, because ${program} is not on the path and could not be installed.`);
	}
}

/** By the name of their npm script. */
export const TASKS: Record<string, Task> = {
	"build": buildAll,
	"icons": drawIcons,
	"check:phones": checkPhoneBuilds,
	lint,
	typecheck,
	test,
	"test:native": testNative,

	// The command runs in this process, which has the same arguments.
	"start": async () => {
		endWithParent();
		await buildAll();
		await import(pathToFileURL(join(ROOT, COMMAND_FILE)).href);
	},

	"prepare": async () => {
		await buildAll();
		mendGlobalGitInstall();
	},

	"bench": async parameters => {
		await buildAll();
		for (const [program, debianPackage] of PEERS) {
			if (!provide(program, debianPackage)) {
				say(`${program} is missing, so the benchmarks that compare with it will fail. Its Debian package is ${debianPackage}.`);
			}
		}
		run("tsx", ["Benchmarks/src/Main.ts", ...parameters]);
	}
};
