import { transformAsync } from "@babel/core";
import { build, type BuildOptions, type Plugin } from "esbuild";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export type Engine = "hermes" | "node";

const require = createRequire(import.meta.url);
const HERMES_FILES: Partial<Record<string, string>> = {
	"linux-x64": "linux64-bin/hermes",
	"darwin-x64": "osx-bin/hermes",
	"darwin-arm64": "osx-bin/hermes",
	"win32-x64": "win64-bin/hermes.exe"
};
const HERMES_FILE = HERMES_FILES[`${process.platform}-${process.arch}`];

/** The engines that this machine can run. hermes-engine-cli has no build for Linux on Arm. */
export const ENGINES: readonly Engine[] = HERMES_FILE === undefined ? ["node"] : ["node", "hermes"];

/** What Hermes 0.12 lacks, and React Native's own preset lowers too. */
const LOWERED = ["classes", "block-scoping", "arrow-functions", "parameters", "named-capturing-groups-regex", "unicode-property-regex", "unicode-regex"];

/** Today's Hermes has these. */
const PRELUDE = `
var write = typeof print === "function" ? print : console.log;
globalThis.console = globalThis.console || { log: write, warn: write, error: write };
globalThis.performance = globalThis.performance || { now: Date.now };
globalThis.TextEncoder = globalThis.TextEncoder || function () {
	this.encode = function (text) { return Uint8Array.from(unescape(encodeURIComponent(text)), function (byte) { return byte.charCodeAt(0); }); };
};
[Array, String].forEach(function (type) {
	if (!type.prototype.at) {
		Object.defineProperty(type.prototype, "at", { value: function (index) { return this[index < 0 ? this.length + index : index]; } });
	}
});
`;

/** Metro follows a package's `react-native` map of files, where esbuild knows only its `browser` map. */
const PHONE_VARIANTS: Plugin = {
	name: "phone-variants",
	setup: bundler => bundler.onLoad({ filter: /@exodus.bytes.+\.browser\.js$/ }, async ({ path }) =>
		({ contents: await readFile(path.replace(/browser\.js$/, "native.js")) }))
};

const RUNNER = `
Promise.resolve().then(function () { return program[call.name](call.input); }).then(
	function (result) { write(JSON.stringify({ result: result })); },
	function (error) { write(JSON.stringify({ error: String(error && error.stack || error) })); }
);
`;

const run = promisify(execFile);

/** A module, bundled as it would be for a phone, whose exported functions can be called on the Hermes VM or in a Node process. */
export class HermesProgram {
	private constructor(private readonly code: Record<Engine, string>) {}

	static async bundle(entry: URL, options: Pick<BuildOptions, "alias" | "define"> = {}): Promise<HermesProgram> {
		const { outputFiles } = await build({
			entryPoints: [fileURLToPath(entry)],
			bundle: true,
			write: false,
			format: "iife",
			globalName: "program",
			platform: "browser",
			target: "es2020",
			tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
			plugins: [PHONE_VARIANTS],
			logLevel: "error",
			...options
		});
		const lowered = await transformAsync(outputFiles[0]!.text, {
			babelrc: false,
			configFile: false,
			compact: false,
			sourceType: "script",
			presets: [[require.resolve("@babel/preset-env"), { targets: { chrome: 90 }, include: LOWERED.map(name => `transform-${name}`) }]],
			assumptions: { noClassCalls: true, setClassMethods: true }
		});
		return new HermesProgram({ hermes: PRELUDE + lowered!.code + RUNNER, node: PRELUDE + outputFiles[0]!.text + RUNNER });
	}

	/** Calls an export in a new process. The input and the result, which may be a promise, travel as JSON. */
	call<Result>(engine: Engine, name: string, input: unknown = null): Promise<Result> {
		return this.withCommand(engine, { name, input }, async (file, ...args) => {
			const { stdout } = await run(file!, args, { maxBuffer: Infinity });
			return resultOf<Result>(stdout);
		});
	}

	/** As `call`, with the CPU time of the whole process. Hermes has no CPU clock, so subtract a call that does no work. */
	time<Result>(engine: Engine, name: string, input: unknown = null): Promise<{ result: Result; cpuMilliseconds: number }> {
		return this.withCommand(engine, { name, input }, async (...command) => {
			const { stdout, stderr } = await run("bash", ["-c", 'TIMEFORMAT="%U %S"; time "$@"', "bash", ...command], { env: { ...process.env, LC_ALL: "C" } });
			const [user, system] = lastLine(stderr).split(" ").map(Number);
			return { result: resultOf<Result>(stdout), cpuMilliseconds: 1000 * (user! + system!) };
		});
	}

	private async withCommand<Result>(engine: Engine, call: object, use: (...command: string[]) => Promise<Result>): Promise<Result> {
		const folder = await mkdtemp(join(tmpdir(), "mud-client-hermes-"));
		try {
			const file = join(folder, "program.cjs");
			await writeFile(file, `(function () {\nvar call = JSON.parse(${JSON.stringify(JSON.stringify(call))});\n${this.code[engine]}\n})();`);
			return engine === "node"
				? await use(process.execPath, "--expose-gc", file)
				: await use(join(dirname(require.resolve("hermes-engine-cli/package.json")), HERMES_FILE!), "-O", "-w", file);
		}
		finally {
			await rm(folder, { recursive: true });
		}
	}
}

function lastLine(output: string): string {
	return output.trimEnd().split("\n").at(-1)!;
}

function resultOf<Result>(output: string): Result {
	const { result, error } = JSON.parse(lastLine(output)) as { result: Result; error?: string };
	if (error !== undefined) {
		throw new Error(error);
	}
	return result;
}
