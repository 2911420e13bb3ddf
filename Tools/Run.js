// Every npm script starts here: it installs the dependencies if they are stale, then runs the task.
import { foldersWith, run, say, ToolError, whenStale } from "./Workspace.js";

const PNPM = "pnpm@12.31.0";

function install() {
	const packages = foldersWith("package.json");
	return whenStale({
		name: "install",
		inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml", "patches", "package.json", ...packages.map(folder => `${folder}/package.json`)],
		outputs: ["node_modules/.modules.yaml", "node_modules/tsx", "Mobile/node_modules/expo"]
	}, () => {
		say("Installing dependencies…");

		// Under `npm install --global`, npx would inherit that mode. CI lets pnpm replace npm's own modules without asking.
		run("npx", ["--yes", PNPM, "install", "--frozen-lockfile"], { isSetUp: true, env: { CI: "true", npm_config_global: "false", npm_config_location: "user" } });
	});
}

// What is left of the arguments is the task's own.
const [task] = process.argv.splice(2, 1);

// npm's `prepare` builds the package for `npm pack` and for an install from git. pnpm runs it after every install, ours included.
if (task === "prepare" && process.env.npm_config_user_agent?.startsWith("pnpm")) {
	process.exit();
}

try {
	await install();
	const { register } = await import("tsx/esm/api");
	const unregister = register();
	const { TASKS } = await import("./src/Tasks.ts");
	await unregister();
	await TASKS[task](process.argv.slice(2));
}
catch (error) {
	if (!(error instanceof ToolError)) {
		throw error;
	}
	say(error.message);
	process.exitCode = 1;
}
