import { DIRECTION_STEPS, longDirection } from "@mud-client/protocol/dialect/Directions";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { wordsIn } from "../layout/Words";
import type { Line } from "../types/Session";
import { Live } from "../utils/Live";

/** `[ Exits: n e ]`, `Obvious exits: north and east.` or `There are two obvious exits: up, down`. */
const EXITS_LINE = /^\W*(?:there (?:are|is) \w+ )?(?:obvious |visible )?exits?\s*:(.*)/i;
const MENTIONS_EXITS = /exit/i;
const MAX_LINES_SEARCHED = 200;

/** The directions in a line of exits. Null for any other line, and for a bare "Exits:" heading. */
function exitsIn({ content, origin }: Line): string[] | null {
	const listed = origin === "server" && MENTIONS_EXITS.test(content.clean) ? EXITS_LINE.exec(content.text())?.[1] : undefined;
	const words = wordsIn(listed ?? "");
	return words.length === 0 ? null : words.map(longDirection).filter(word => DIRECTION_STEPS.has(word));
}

/** The ways out of the player's room: those that the game reported, or else those in its newest line of exits. */
export class KnownExits {
	/** The long names of the directions, such as `north`. The array keeps its identity until the exits change. */
	readonly directions = new Live<readonly string[]>(() => this.read());

	private known: readonly string[] = [];

	private written: readonly string[] = [];

	/** The last line is searched again, since it may have been unfinished. */
	private searchFrom = 0;

	private hasNewReport = false;

	constructor(private readonly output: Live<readonly Line[]>, private readonly report: Live<RoomReport | null>) {
		output.watch(() => this.directions.invalidate());
		report.watch(() => {
			this.hasNewReport = true;
			this.directions.invalidate();
		});
	}

	private read(): readonly string[] {
		const report = this.report.get();

		// A report of no room marks a disconnection.
		if (this.hasNewReport && report === null) {
			this.written = [];
			this.searchFrom = (this.output.get().at(-1)?.id ?? -1) + 1;
		}
		this.hasNewReport = false;
		const exits = report && !report.omitsExits ? report.exits.map(({ direction }) => direction) : this.readText();
		if (exits.join() !== this.known.join()) {
			this.known = exits;
		}
		return this.known;
	}

	private readText(): readonly string[] {
		const lines = this.output.get();
		for (let index = lines.length - 1; index >= Math.max(0, lines.length - MAX_LINES_SEARCHED) && lines[index]!.id >= this.searchFrom; index--) {
			const exits = exitsIn(lines[index]!);
			if (exits) {
				this.written = exits;
				break;
			}
		}
		this.searchFrom = lines.at(-1)?.id ?? 0;
		return this.written;
	}
}
