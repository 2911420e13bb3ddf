import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const PERMISSION = /<uses-permission(?:-sdk-23)?\s[^>]*>/g;
const PUSH_SERVICES = /com\.google\.firebase|com\.google\.gms|['"]Firebase\w*['"/]/;

/** The permissions that Android would see once the libraries' manifests are merged into the app's. */
export function mergedPermissions(appManifest: string, libraryManifests: readonly string[]): string[] {
	const tagsOf = (manifest: string): string[] => manifest.replace(/<!--[^]*?-->/g, "").match(PERMISSION) ?? [];
	const nameOf = (tag: string): string => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
	const removed = tagsOf(appManifest).filter(tag => tag.includes("tools:node=\"remove\"")).map(nameOf);
	return [...new Set([appManifest, ...libraryManifests].flatMap(tagsOf).map(nameOf))].filter(name => !removed.includes(name)).sort();
}

/** The manifests that a library's Android folder gives a release build. */
export function manifestsIn(folder: string): string[] {
	return ["src/main", "src/release"].map(part => join(folder, part)).filter(existsSync)
		.flatMap(part => readdirSync(part).filter(file => /^AndroidManifest\w*\.xml$/.test(file)).map(file => readFileSync(join(part, file), "utf8")));
}

/** The Gradle files and podspecs in a folder that bring in Firebase. */
export function firebaseFilesIn(folder: string): string[] {
	return readdirSync(folder).filter(file => /\.(gradle(\.kts)?|podspec)$|^Podfile$/.test(file)).map(file => join(folder, file))
		.filter(path => PUSH_SERVICES.test(readFileSync(path, "utf8")));
}
