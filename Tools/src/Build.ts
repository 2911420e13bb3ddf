import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { build as bundle, type Plugin } from "esbuild";
import { ROOT, run, say, whenStale } from "../Workspace.js";

export const COMMAND_FILE = "dist/mud-client.js";
export const WEB_FOLDER = "dist/web";

/** Chunks sit beside the command, so that each of them finds the web build at the same relative path. */
const CHUNK_PREFIX = "part-";

/** Past this, Metro's workers cost more memory than they save time. */
const MAX_WORKERS = 4;

const SHARED_INPUTS = ["pnpm-lock.yaml", "tsconfig.base.json", "Tools/src/Build.ts", "Locales", "Examples", "Protocol/src", "Scripting/src", "Engine/src"];
const MOBILE_INPUTS = ["src", "assets", "public", "index.ts", "app.json", "babel.config.js", "metro.config.js", "tsconfig.json"].map(path => `Mobile/${path}`);

/** The East Asian encodings' tables are most of iconv-lite. As files of their own, they cost a session only if it uses them. */
const TABLES_AS_FILES: Plugin = {
	name: "tables-as-files",
	setup: build => build.onLoad({ filter: /iconv-lite.encodings.tables.+\.json$/ }, ({ path }) => ({ contents: readFileSync(path), loader: "copy" }))
};

export function expo(parameters: readonly string[], folder = "Mobile"): void {
	// Vitest's NODE_ENV would make Babel build for tests.
	run("expo", parameters, { folder, isSetUp: true, env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production" } });
}

export function exportApp(platform: string, folder: string, extra: readonly string[] = []): void {
	const workers = Math.min(availableParallelism(), MAX_WORKERS);
	expo(["export", "--platform", platform, "--output-dir", folder, "--max-workers", String(workers), ...extra]);
}

export function buildWeb(): Promise<void> {
	return whenStale({ name: "web", inputs: [...SHARED_INPUTS, ...MOBILE_INPUTS], outputs: [`${WEB_FOLDER}/index.html`] }, () => {
		say("Building the web app…");
		exportApp("web", join(ROOT, WEB_FOLDER));
		rmSync(join(ROOT, WEB_FOLDER, "metadata.json"));
	});
}

/** Each `import()` becomes a chunk of its own, so a subcommand loads only what it uses. */
export function buildCommand(): Promise<void> {
	return whenStale({ name: "command", inputs: [...SHARED_INPUTS, "Desktop/src", "package.json"], outputs: [COMMAND_FILE] }, async () => {
		say("Building the command…");
		removeChunks();
		await bundle({
			absWorkingDir: ROOT,
			entryPoints: { "mud-client": "Desktop/src/Main.ts" },
			outdir: "dist",
			chunkNames: `${CHUNK_PREFIX}[name]-[hash]`,
			assetNames: `${CHUNK_PREFIX}[name]-[hash]`,
			plugins: [TABLES_AS_FILES],
			bundle: true,
			splitting: true,
			format: "esm",
			platform: "node",
			target: "node20",
			mainFields: ["module", "main"],
			minifyWhitespace: true,
			minifySyntax: true,

			// A native library, installed beside the command.
			external: ["@napi-rs/keyring"],

			// CommonJS libraries call `require` for Node's own modules.
			banner: { js: "#!/usr/bin/env node\nimport { createRequire as createBundleRequire } from \"node:module\"; const require = createBundleRequire(import.meta.url);" }
		});
	});
}

function removeChunks(): void {
	const folder = join(ROOT, "dist");
	mkdirSync(folder, { recursive: true });
	readdirSync(folder).filter(name => name.startsWith(CHUNK_PREFIX)).forEach(name => rmSync(join(folder, name)));
}

export async function buildAll(): Promise<void> {
	await buildCommand();
	await buildWeb();
}
