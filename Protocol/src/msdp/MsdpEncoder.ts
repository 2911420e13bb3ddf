import { OPTION } from "../constants/Telnet";
import { subnegotiationFrame } from "../telnet/Frames";
import type { Encoding } from "../types/Encoding";
import { isJsonObject, type Json, type JsonObject } from "../types/Json";
import { encodeText } from "../utils/TextCodec";
import { ARRAY_CLOSE, ARRAY_OPEN, TABLE_CLOSE, TABLE_OPEN, VAL, VAR } from "./Markers";
import { entriesOf } from "../utils/Untrusted";

/** MSDP can't escape these bytes, and inside text they would change the frame's structure, so they are removed. */
const RESERVED = /[\x00-\x06]/g;

const encodeName = (name: string): string => VAR + name.replace(RESERVED, "");

function encodeValue(value: Json): string {
	if (Array.isArray(value)) {
		return VAL + ARRAY_OPEN + value.map(encodeValue).join("") + ARRAY_CLOSE;
	}
	if (isJsonObject(value)) {
		return VAL + TABLE_OPEN + encodeVariables(value) + TABLE_CLOSE;
	}
	return VAL + String(typeof value === "boolean" ? Number(value) : value ?? "").replace(RESERVED, "");
}

function encodeVariables(variables: JsonObject): string {
	return entriesOf(variables).map(([name, value]) => encodeName(name) + encodeValue(value)).join("");
}

/** Variables as a server sends them. */
export function msdpFrame(variables: JsonObject, encoding: Encoding = "utf-8"): Uint8Array {
	return subnegotiationFrame(OPTION.MSDP, encodeText(encodeVariables(variables), encoding));
}

/** A client's command. A list goes as several VALs, since common servers read no arrays. */
export function msdpCommandFrame(command: string, value: Json | undefined, encoding: Encoding): Uint8Array {
	const values = Array.isArray(value) ? value : [value ?? null];
	return subnegotiationFrame(OPTION.MSDP, encodeText(encodeName(command) + values.map(encodeValue).join(""), encoding));
}
