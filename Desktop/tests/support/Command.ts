import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";

const COMMAND = fileURLToPath(new URL("../../../dist/mud-client.js", import.meta.url));

/** Polling for a new process needs longer than Vitest's default on a busy machine. */
export const PATIENTLY = { timeout: 30_000 };

export function scratchFile(name, content) {
	const folder = mkdtempSync(join(tmpdir(), "mud-client-command-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	writeFileSync(join(folder, name), content);
	return join(folder, name);
}

/** Starts the built command. */
export function mudClient(...parameters) {
	const child = spawn(process.execPath, [COMMAND, ...parameters.map(String)]);
	const run = {
		stdout: "",
		stderr: "",
		status: once(child, "close").then(([status]) => status),
		write: text => child.stdin.write(text),
		endInput: () => child.stdin.end(),
		events: type => run.stdout.split("\n").slice(0, -1).map(line => JSON.parse(line)).filter(event => !type || event.type === type)
	};
	child.stdout.setEncoding("utf8").on("data", text => run.stdout += text);
	child.stderr.setEncoding("utf8").on("data", text => run.stderr += text);
	onTestFinished(() => void child.kill());
	return run;
}
