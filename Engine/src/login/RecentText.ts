import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { asksForPassword, endsByAsking, isStatus, lineAsksForPassword, menuKeyOf, questionIn } from "./PromptWords";

/** Enough lines for a menu. It is a power of two so that a bit mask can index the ring buffer. */
const KEPT_LINES = 16;
const SLOT = KEPT_LINES - 1;
const BARE_PROMPT = /^[>:?＞：\-=\s]*$/;

type LineForm = "finished" | "open" | "prompt";

/** What the server's newest text asks of the player. */
export interface Cue {
	/** "question" is any other prompt that ends in a colon or a question mark. "none" is text that asks nothing. */
	readonly kind: "password" | "name" | "yesOrNo" | "menu" | "pause" | "status" | "question" | "none";
	readonly text: string;
	readonly form: LineForm;

	/** The line number of the text. */
	readonly line: number;
}

export const NO_CUE: Cue = { kind: "none", text: "", form: "finished", line: -1 };

/** Whether the cue is a yes-or-no question, a menu or a pause. The player answers these, and the login script continues afterwards. */
export function isChoice({ kind }: Cue): boolean {
	return kind === "yesOrNo" || kind === "menu" || kind === "pause";
}

function classifyLine(text: string): Cue["kind"] {
	if (lineAsksForPassword(text)) {
		return "password";
	}
	const question = questionIn(text);
	const isRequest = endsByAsking(text) || /\b(enter|type|please|press|hit)\b/i.test(text);
	return question && (isRequest || question === "yesOrNo") ? question : "none";
}

function classifyPrompt(text: string): Cue["kind"] {
	if (asksForPassword(text)) {
		return "password";
	}
	return questionIn(text) ?? (isStatus(text) ? "status" : /[:?：？]$/.test(text) ? "question" : "none");
}

/** The last few lines that the server has sent since the last command. Storing a line is cheap, because lines are only classified on demand. */
export class RecentText {
	private readonly lines = new Array<StyledText>(KEPT_LINES);

	private readonly numbers = new Array<number>(KEPT_LINES);

	private count = 0;

	private form: LineForm = "finished";

	private known: Cue | null = null;

	private lastPrompt: { readonly shape: string; readonly kind: Cue["kind"] } = { shape: "", kind: "none" };

	get isEmpty(): boolean {
		return this.count === 0;
	}

	note(content: StyledText, number: number, form: LineForm): void {
		if (content.clean !== "") {
			this.count += this.count > 0 && number === this.numbers[this.count & SLOT] ? 0 : 1;
			this.lines[this.count & SLOT] = content;
			this.numbers[this.count & SLOT] = number;
			this.form = form;
			this.known = null;
		}
	}

	clear(): void {
		this.count = 0;
		this.known = NO_CUE;
	}

	/** The stored lines, newest first, trimmed and without blank ones. */
	latest(limit = KEPT_LINES): { readonly text: string; readonly line: number }[] {
		const found = [];
		for (let back = 0; back < Math.min(this.count, KEPT_LINES) && found.length < limit; back++) {
			const slot = (this.count - back) & SLOT;
			const text = this.lines[slot]!.text().trim();
			if (text) {
				found.push({ text, line: this.numbers[slot]! });
			}
		}
		return found;
	}

	cue(): Cue {
		this.known ??= this.read();
		return this.known;
	}

	/** Classifies a prompt and caches the result. In play, prompts usually differ only in their digits, which never change the result. */
	private kindOfPrompt(text: string): Cue["kind"] {
		const shape = text.replace(/\d/g, "0");
		if (shape !== this.lastPrompt.shape) {
			this.lastPrompt = { shape, kind: classifyPrompt(text) };
		}
		return this.lastPrompt.kind;
	}

	private read(): Cue {
		const { form } = this;
		const [newest] = this.latest(1);
		if (!newest) {
			return NO_CUE;
		}
		const kind = form === "finished" ? classifyLine(newest.text) : this.kindOfPrompt(newest.text);
		if (kind !== "none" && kind !== "question") {
			return { ...newest, kind, form };
		}

		// A prompt with no words, such as `>`, takes its meaning from the line above it.
		const above = form === "finished" ? this.latest(2) : this.latest(3).slice(1);
		const kindAbove = form !== "finished" && above[0] && BARE_PROMPT.test(newest.text) ? classifyLine(above[0].text) : "none";
		if (kindAbove !== "none") {
			return { ...above[0]!, kind: kindAbove, form };
		}
		const isUnderMenu = above.length === 2 && above.every(({ text }) => menuKeyOf(text) !== null);
		return { ...newest, kind: isUnderMenu ? "menu" : kind, form };
	}
}
