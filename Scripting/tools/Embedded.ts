import { readdirSync, readFileSync } from "node:fs";
import { readHeader } from "../src/plugin/PluginSource";
import type { ExamplePlugin } from "../src/reference/ExamplePlugins";
import { parseManual } from "./ManualParser";

const EXAMPLES_FOLDER = new URL("../../Examples/", import.meta.url);
const MANUAL = new URL("../../docs/plugins.md", import.meta.url);

function readText(file: URL): string {
	return readFileSync(file, "utf8").replaceAll("\r\n", "\n");
}

function readExample(fileName: string): ExamplePlugin {
	const source = readText(new URL(fileName, EXAMPLES_FOLDER));
	const { name, description } = readHeader(source);
	if (name === null || description === null) {
		throw new Error(`${fileName} needs a name and a description in its leading comments.`);
	}
	return { name, description, source };
}

/** The app can't read files of the repository, so it gets them as JSON, which every bundler and test runner imports. */
export function embeddedFiles(): { "Manual.json": unknown; "Examples.json": unknown } {
	return {
		"Manual.json": parseManual(readText(MANUAL)),
		"Examples.json": readdirSync(EXAMPLES_FOLDER).filter(fileName => fileName.endsWith(".lua")).sort().map(readExample)
	};
}
