import type { Client, PlacedWidget } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import { AppState } from "react-native";
import { readDrawingMark, writeDrawingMark } from "@/platform/DrawingMark";
import { FRAME_SHARE, takeTurn } from "@/utils/Turns";

// The last defence against a widget that hangs or crashes the app.
// A mark is stored before each drawing and erased after the frame, so a mark that is still there at the next start identifies the widget.

const MARK = /^([^\n]+)\n([^]*)$/;

let stored = "";
let drawnThisFrame = false;
let watching = false;

function store(mark: string): void {
	if (mark !== stored) {
		stored = mark;
		try {
			writeDrawingMark(mark);
		}
		catch {
			// If the mark can't be stored, for example on a full disk, the widget is drawn anyway.
		}
	}
}

/** A timer that is set at the start of a frame fires once that frame has been painted. */
function eraseAfterFrame(): void {
	drawnThisFrame = false;
	setTimeout(() => {
		watching = drawnThisFrame;
		if (watching) {
			requestAnimationFrame(eraseAfterFrame);
		}
		else {
			store("");
		}
	});
}

export function markDrawing({ pluginId, widget }: PlacedWidget): void {
	if (AppState.currentState === "background" || AppState.currentState === "inactive") {
		return;
	}
	store(`${pluginId}\n${widget.id}`);
	drawnThisFrame = true;
	if (!watching) {
		watching = true;
		requestAnimationFrame(eraseAfterFrame);
	}
}

/** Returns a function that requests a turn to draw the widget. Two requests before the turn cause one drawing. */
export function drawingTurns(placed: PlacedWidget, draw: () => void): () => Cancel {
	function task(): Milliseconds {
		markDrawing(placed);
		draw();

		// A text widget renders after its turn, at an unknown cost, so it is charged for the whole frame.
		return placed.widget.kind === "text" ? FRAME_SHARE : placed.widget.cost;
	}
	return () => takeTurn(placed.pluginId, task);
}

async function switchOffCulprit({ library, plugins }: Client): Promise<void> {
	stored = readDrawingMark();
	const [, id = "", widgetId = ""] = MARK.exec(stored) ?? [];
	const owners = [["plugin", library.plugins], ["trigger", library.triggers], ["alias", library.aliases], ["timer", library.timers]] as const;
	const [kind, saved] = owners.find(([, each]) => each.get(id)) ?? owners[0];
	const script = saved.get(id);
	if (script?.enabled) {
		const name = "pattern" in script ? script.pattern : script.name;
		const message = t("widgets:stopped.message", { id: widgetId });
		const failure = { message, line: null, traceback: "", hint: null, event: { kind: "draw", widgetId } } as const;
		plugins.fail({ kind, id, name, failure });
		library.notices.add(t("widgets:stopped.notice", { name }));
		await library.flush();
	}
	store("");
}

/**
 * Called at start-up.
 * The mark is erased when the app leaves the foreground or a page reloads, because the system may then end the app through no fault of a widget.
 */
export async function guardDrawing(client: Client): Promise<void> {
	AppState.addEventListener("change", state => state !== "active" && store(""));

	// A mark that can't be read must not keep the app from opening.
	await switchOffCulprit(client).catch(() => undefined);
}
