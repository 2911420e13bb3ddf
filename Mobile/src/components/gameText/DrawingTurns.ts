import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { onNextFrame } from "@/utils/Frames";
import { FRAME_ALLOWANCE } from "@/utils/TextCost";

interface Turn {
	readonly cost: number;
	begin(): void;
}

/** What this frame has laid out so far, over all lists of game text. */
let spent = 0;
const waiting = new Set<Turn>();

/** Takes from this frame's allowance, if the cost fits. The first row of a frame always fits. */
export function drawNow(cost: number): boolean {
	onNextFrame(startFrame);
	if (spent > 0 && spent + cost > FRAME_ALLOWANCE) {
		return false;
	}
	spent += cost;
	return true;
}

/** Calls `begin` in a later frame that has room for the cost. */
export function drawLater(cost: number, begin: () => void): Cancel {
	const turn = { cost, begin };
	waiting.add(turn);
	onNextFrame(startFrame);
	return () => void waiting.delete(turn);
}

/** The last rows to ask go first, since they hold the newest text. */
function startFrame(): void {
	spent = 0;
	for (const turn of [...waiting].reverse()) {
		if (!drawNow(turn.cost)) {
			return;
		}
		waiting.delete(turn);
		turn.begin();
	}
}
