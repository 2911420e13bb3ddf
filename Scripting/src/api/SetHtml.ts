import { Buffer } from "buffer";
import type { Arguments } from "../arguments/Arguments";
import { aTable, aText, quote } from "../arguments/Checks";
import { PAGE_CUT } from "../html/Notes";
import { sanitisePage } from "../html/Sanitiser";
import { fillTemplate } from "../html/Template";
import { type HtmlTree, TreeReader } from "../html/Tree";
import { MEMORY_COSTS, STEP_COSTS, stepsToSanitise } from "../plugin/Costs";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import type { Sandbox } from "../sandbox/Sandbox";
import { type LuaTable, typeName } from "../sandbox/values/Values";
import type { WidgetContent } from "../types/Widget";
import type { WidgetModel } from "../widgets/WidgetModel";
import type { Method } from "./Call";
import { inPieces } from "./Pieces";

const BEYOND_ASCII = /[^\x00-\x7f]/;
const LIST_INDEX = /^\d+$/;

/** A page counts twice towards memory, because both its source and its sanitised form are kept. */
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

function contentOf(tree: HtmlTree, widget: WidgetModel): WidgetContent {
	const { html, cost } = sanitisePage(tree, message => widget.notes.add(message, message === PAGE_CUT));
	widget.cost = cost;
	return { kind: "html", html };
}

export const setHtml: Method = function* (widget, args, { sandbox }) {
	const template = args.required(1, aText);
	const values = args.optional(2, aTable);
	const html = values ? fill(template, values, args, sandbox) : template;
	checkSize(html);
	if (html === widget.htmlSource) {
		return;
	}

	// The page is parsed now, so that errors are raised in this call. It is only sanitised when it is shown.
	const reader = new TreeReader();
	yield* inPieces(html, piece => {
		sandbox.spend(stepsToSanitise(piece));
		reader.write(piece);
	});
	const tree = reader.end();
	widget.htmlSource = html;
	widget.show(() => contentOf(tree, widget), html.length * MEMORY_COSTS.character * COPIES_KEPT);
};
