import { Arguments } from "../arguments/Arguments";
import { aBoolean, aFunction, aLabel, aName, aNumber, aTable, Complaint, oneOf, quote, type Check } from "../arguments/Checks";
import { STEP_COSTS } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import type { Script } from "../plugin/Script";
import { ScriptError } from "../sandbox/Errors";
import { LuaFunction, type LuaInput, LuaTable, type LuaValue } from "../sandbox/values/Values";
import { DOCKS, WIDGET_KINDS, type WidgetKind } from "../types/Widget";
import { WidgetModel, type WidgetOptions } from "../widgets/WidgetModel";
import type { Call, Method } from "./Call";
import { draw } from "./Draw";
import { setHtml } from "./SetHtml";
import { setText } from "./SetText";

const SIZE_RANGE = { min: 1, max: 2000 };
const FONT_SIZE_RANGE = { min: 6, max: 48 };

/** Checks a size. Plugins often compute sizes, so a positive one that is out of range is clamped and not refused. */
function aSize({ min, max }: { min: number; max: number }): Check<number> {
	return (value, sandbox) => {
		const size = aNumber(value, sandbox);
		if (size instanceof Complaint) {
			return size;
		}
		return size > 0 ? Math.min(Math.max(size, min), max) : new Complaint("a number above 0 expected");
	};
}

export const WIDGET_OPTIONS = {
	id: aName,
	kind: oneOf("kind", WIDGET_KINDS),
	title: aLabel,
	dock: oneOf("dock", DOCKS),
	height: aSize(SIZE_RANGE),
	width: aSize(SIZE_RANGE),
	wrap: aBoolean,
	fontSize: aSize(FONT_SIZE_RANGE),
	onTap: aFunction,
	onHold: aFunction,
	onSwipe: aFunction,
	onResize: aFunction
};

const TEXT_ONLY_OPTIONS = ["wrap", "fontSize"] as const;

const CONTENT_METHODS: Readonly<Record<WidgetKind, string>> = { canvas: "draw", text: "setText", html: "setHtml" };

function contentMethod(kind: WidgetKind, update: Method): Method {
	return (model, args, runtime) => {
		if (model.kind !== kind) {
			throw new ScriptError(`'${CONTENT_METHODS[kind]}' needs a widget of kind '${kind}', and this one is '${model.kind}': use '${CONTENT_METHODS[model.kind]}'`);
		}
		return model.registration.active ? update(model, args, runtime) : undefined;
	};
}

const METHODS: Readonly<Record<string, Method>> = {
	draw: contentMethod("canvas", draw),
	setText: contentMethod("text", setText),
	setHtml: contentMethod("html", setHtml),
	size: model => [model.size().width, model.size().height],
	remove: model => model.registration.cancel()
};

type WidgetsById = Map<string, { readonly model: WidgetModel; readonly handle: LuaTable }>;

const widgetsByScript = new WeakMap<Script, WidgetsById>();

function widgetsOf(script: Script): WidgetsById {
	const widgets: WidgetsById = widgetsByScript.get(script) ?? new Map();
	widgetsByScript.set(script, widgets);
	return widgets;
}

function createHandle(model: WidgetModel, runtime: Runtime): LuaTable {
	const methods: Record<string, LuaInput> = {};
	for (const [name, method] of Object.entries(METHODS)) {
		methods[name] = ([self, ...values]: readonly LuaValue[]) => {
			if (!(self instanceof LuaTable && self.get(name) instanceof LuaFunction)) {
				throw new ScriptError(`calling '${name}' on bad self (write w:${name}(...), with a colon)`);
			}
			runtime.sandbox.spend(STEP_COSTS.widgetMethod);
			return method(model, new Arguments(name, values, runtime.sandbox), runtime);
		};
	}
	const handle = runtime.sandbox.newTable(methods);
	handle.hold();
	model.registration.onCancel(() => handle.release());
	return handle;
}

function checkOptionsSuit(kind: WidgetKind, options: WidgetOptions, args: Arguments): void {
	const misplaced = kind === "text" ? undefined : TEXT_ONLY_OPTIONS.find(name => options[name] !== undefined);
	if (misplaced) {
		throw args.error(1, `option '${misplaced}' needs a widget of kind 'text', and this one is '${kind}'`);
	}
}

export const widget: Call = (args, runtime) => {
	args.required(1, aTable);
	const { id, kind, ...options } = args.options(1, WIDGET_OPTIONS);
	if (id === undefined) {
		throw args.error(1, "option 'id': string expected, got nil");
	}
	const widgets = widgetsOf(runtime.script);
	const existing = widgets.get(id);
	if (existing) {
		if (kind !== undefined && kind !== existing.model.kind) {
			throw args.error(1, `the widget ${quote(id)} is of kind '${existing.model.kind}': remove it first`);
		}
		checkOptionsSuit(existing.model.kind, options, args);
		existing.model.configure(options, false);
		return [existing.handle];
	}
	if (kind === undefined) {
		throw args.error(1, "option 'kind': string expected, got nil");
	}
	checkOptionsSuit(kind, options, args);
	const model = new WidgetModel(runtime, id, kind);
	const handle = createHandle(model, runtime);
	widgets.set(id, { model, handle });
	model.registration.onCancel(() => void widgets.delete(id));
	model.configure(options, true);
	return [handle];
};
