import { MAX_NESTING } from "../constants/Limits";
import type { Encoding } from "../types/Encoding";
import type { Json, JsonObject } from "../types/Json";
import { decodeText } from "../utils/TextCodec";
import { ARRAY_CLOSE, ARRAY_OPEN, TABLE_CLOSE, TABLE_OPEN, VAL, VAR } from "./Markers";

/** A marker and the text after it. */
const TOKEN = /[\x01-\x06][^\x01-\x06]*/g;

const opens = (marker: string): boolean => marker === TABLE_OPEN || marker === ARRAY_OPEN;
const closes = (marker: string): boolean => marker === TABLE_CLOSE || marker === ARRAY_CLOSE;

/** Reads whatever it can: a misplaced marker is skipped, and the frame's end closes everything. */
class MsdpReader {
	private index = 0;

	constructor(private readonly tokens: readonly string[]) {}

	readVariables(depth: number): Map<string, Json> {
		const variables = new Map<string, Json>();
		while (this.index < this.tokens.length) {
			const token = this.tokens[this.index++]!;
			if (token[0] === VAR) {
				const values = this.readValues(depth);
				variables.set(token.slice(1), values.length > 1 ? values : values[0] ?? "");
			}
			else if (depth > 0 && closes(token[0]!)) {
				break;
			}
		}
		return variables;
	}

	private get marker(): string {
		return this.tokens[this.index]?.[0] ?? "";
	}

	private readValues(depth: number): Json[] {
		const values: Json[] = [];
		while (this.marker === VAL || opens(this.marker)) {
			const text = this.marker === VAL ? this.tokens[this.index++]!.slice(1) : "";
			values.push(opens(this.marker) ? this.readNested(depth + 1) : text);
		}
		return values;
	}

	private readNested(depth: number): Json {
		// Several VALs for one VAR add a level of their own, so each marker may count for two.
		if (2 * depth >= MAX_NESTING) {
			this.skipNested();
			return "";
		}
		if (this.tokens[this.index++]![0] === TABLE_OPEN) {
			const table: JsonObject = Object.create(null);
			this.readVariables(depth).forEach((value, name) => {
				table[name] = value;
			});
			return table;
		}
		const values = this.readValues(depth);
		if (this.marker === ARRAY_CLOSE) {
			this.index++;
		}
		return values;
	}

	private skipNested(): void {
		let open = 0;
		do {
			open += Number(opens(this.marker)) - Number(closes(this.marker));
			this.index++;
		} while (open > 0 && this.index < this.tokens.length);
	}
}

/** A frame's variables. Several VALs for one VAR make an array, and what nests too deep is left empty. */
export function decodeMsdp(payload: Uint8Array, encoding: Encoding): Map<string, Json> {
	const variables = new MsdpReader(decodeText(payload, encoding).match(TOKEN) ?? []).readVariables(0);
	variables.delete("");
	return variables;
}
