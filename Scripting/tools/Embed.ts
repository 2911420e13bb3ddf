import { writeFileSync } from "node:fs";
import { embeddedFiles } from "./Embedded";

for (const [fileName, content] of Object.entries(embeddedFiles())) {
	writeFileSync(new URL(`../src/generated/${fileName}`, import.meta.url), `${JSON.stringify(content, null, "\t")}\n`);
}
