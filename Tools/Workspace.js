// Plain JavaScript with no dependencies, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** A failure whose message says all there is to say. */
export class ToolError extends Error {}

/** Progress goes to standard error, which leaves standard output to the command that was asked for. */
export function say(message) {
	process.stderr.write(`${message}\n`);
}

/** Runs a program to its end, with the workspace's own programs on the path. Throws when it fails. */
export function run(program, parameters, { folder = ".", env = {}, isSetUp = false } = {}) {
	const cwd = join(ROOT, folder);
	const PATH = [join(cwd, "node_modules/.bin"), join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter);

	// On Windows npm's programs are batch files, which only a shell starts.
	const shell = process.platform === "win32";
	const { status, error } = spawnSync(program, shell ? parameters.map(parameter => `"${parameter}"`) : parameters, {
		cwd,
		shell,
		env: { ...process.env, PATH, ...env },
		stdio: isSetUp ? ["ignore", 2, 2] : "inherit"
	});
	if (status !== 0) {
		throw new ToolError(`Failed: ${[program, ...parameters].join(" ")}${error ? ` (${error.message})` : ""}`);
	}
}

/** The top-level folders that hold the named file. */
export function foldersWith(file) {
	return readdirSync(ROOT).filter(folder => folder !== "node_modules" && existsSync(join(ROOT, folder, file)));
}

function addToHash(hash, path) {
	const found = statSync(join(ROOT, path), { throwIfNoEntry: false });
	if (found?.isDirectory()) {
		readdirSync(join(ROOT, path)).filter(name => name !== "node_modules").sort().forEach(name => addToHash(hash, join(path, name)));
	}
	else if (found) {
		hash.update(`${path}\0${found.size}\0`).update(readFileSync(join(ROOT, path)));
	}
}

function fingerprint(paths) {
	const hash = createHash("sha256");
	paths.forEach(path => addToHash(hash, path));
	return hash.digest("hex");
}

/** Does the work unless its outputs exist and were made from the same inputs. */
export async function whenStale({ name, inputs, outputs }, work) {
	const stamp = join(ROOT, "node_modules/.cache/mud-client", name);
	const wanted = fingerprint(inputs);
	if (outputs.every(output => existsSync(join(ROOT, output))) && existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) {
		return;
	}
	rmSync(stamp, { force: true });
	await work();
	mkdirSync(dirname(stamp), { recursive: true });
	writeFileSync(stamp, wanted);
}
