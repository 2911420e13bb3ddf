const HEADER_FIELDS = ["name", "version", "description"] as const;
const HEADER_LINE = /^--+\s*(\w+)\s*:(.*)$/;

export type PluginHeader = Record<typeof HEADER_FIELDS[number], string | null>;

/** Reads the comments before the first line of code. */
export function readHeader(source: string): PluginHeader {
	const header: PluginHeader = { name: null, version: null, description: null };
	for (const line of source.split("\n").map(text => text.trim())) {
		if (line !== "" && !line.startsWith("--")) {
			break;
		}
		const [, key, value] = HEADER_LINE.exec(line) ?? [];
		const field = HEADER_FIELDS.find(name => name === key?.toLowerCase());
		if (field) {
			header[field] ??= value!.trim() || null;
		}
	}
	return header;
}
