import { Buffer } from "buffer";
import type { Arguments } from "../arguments/Arguments";
import { aTable, aText, quote } from "../arguments/Checks";
import { sanitiseHtml } from "../html/Sanitiser";
import { fillTemplate } from "../html/Template";
import { MEMORY_COSTS, STEP_COSTS, stepsToSanitise } from "../plugin/Costs";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import type { Sandbox } from "../sandbox/Sandbox";
import type { LuaTable } from "../sandbox/values/LuaTable";
import { typeName } from "../sandbox/values/Values";
import type { Method } from "./Call";

const BEYOND_ASCII = /[^\x00-\x7f]/;
const LIST_INDEX = /^\d+$/;

/** The page is kept as it was given and as it is shown. */
const COPIES_KEPT = 2;

function tooLarge(): LimitError {
	return new LimitError(`HTML limit passed: more than ${LIMITS.htmlBytes / 1024} KiB of HTML in a widget`);
}

function checkSize(html: string): void {
	if (html.length > LIMITS.htmlBytes || (BEYOND_ASCII.test(html) && Buffer.byteLength(html) > LIMITS.htmlBytes)) {
		throw tooLarge();
	}
}

function fill(template: string, values: LuaTable, args: Arguments, sandbox: Sandbox): string {
	let inserted = 0;
	return fillTemplate(template, key => {
		sandbox.spend(STEP_COSTS.placeholder);
		const value = values.get(key) ?? (LIST_INDEX.test(key) ? values.get(Number(key)) : undefined) ?? "";
		if (typeof value === "object") {
			throw args.error(2, `field ${quote(key)}: string expected, got ${typeName(value)}`);
		}
		const text = sandbox.toText(value);
		inserted += text.length;
		if (inserted > LIMITS.htmlBytes) {
			throw tooLarge();
		}
		return text;
	});
}

export const setHtml: Method = (widget, args, { sandbox }) => {
	const template = args.required(1, aText);
	const values = args.optional(2, aTable);
	const html = values ? fill(template, values, args, sandbox) : template;
	checkSize(html);
	sandbox.spend(stepsToSanitise(html));
	if (html !== widget.htmlSource) {
		widget.htmlSource = html;
		widget.show(() => ({ kind: "html", html: sanitiseHtml(html) }), html.length * MEMORY_COSTS.character * COPIES_KEPT);
	}
};
