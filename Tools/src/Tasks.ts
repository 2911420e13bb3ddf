import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { foldersWith, ROOT, run, say } from "../Workspace.js";
import { buildAll, COMMAND_FILE } from "./Build";
import { mendGlobalGitInstall } from "./GitInstall";
import { drawIcons } from "./Icons";
import { checkPhoneBuilds } from "./PhoneBuilds";
import { ensureChromium, ensureLua } from "./Programs";

type Task = (parameters: string[]) => void | Promise<void>;

function lint(parameters: string[]): void {
	say("Linting…");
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
	ensureLua();
	await ensureChromium();
	await buildAll();
	run("vitest", ["run", ...parameters]);
	if (everything) {
		testNative([]);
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

	// In this process, which has the same arguments, so that a signal sent to npm reaches the launcher.
	"start": async () => {
		await buildAll();
		await import(pathToFileURL(join(ROOT, COMMAND_FILE)).href);
	},

	"prepare": async () => {
		await buildAll();
		mendGlobalGitInstall();
	},

	"bench": async parameters => {
		await buildAll();
		run("tsx", ["Benchmarks/src/Main.ts", ...parameters]);
	}
};
