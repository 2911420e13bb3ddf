import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { slice } from "@mud-client/protocol/ansi/TextEdits";

const ANSWERS_TO_LEARN = 2;
const MAX_SHAPES = 16;
const MAX_PROMPTS_PER_LINE = 16;
const MAX_PROMPT_LENGTH = 200;

/** Lines are matched with their colour codes still in them, which avoids building the plain text of every line. */
const COLOURS = "(?:\\x1b\\[[\\d;:]*m)*";
const NUMBER = `(?:-${COLOURS})?\\d{1,15}(?!\\d)`;
const TOKEN = /-?\d+| +(?=\S)|[^]/g;

/** A learnt prompt needs a number and must end in punctuation. Text that ends in a letter or a digit is more likely the start of a split line. */
const NUMBER_THEN_SIGN = /\d.*[^\sA-Za-z\d]\s*$/;

/** Builds a regex for a prompt in which the numbers and padding may change, so that `<100hp 20mv>` also matches `<95hp  8mv>`. */
function shapeOf(prompt: string): string {
	return prompt.replace(TOKEN, (token: string, offset: number) => {
		if (/\d/.test(token)) {
			return COLOURS + NUMBER;
		}
		const isPadding = token[0] === " " && offset < prompt.trimEnd().length;
		return COLOURS + (isPadding ? " {1,12}" : token.replace(/[\\^$.*+?()[\]{}|]/, "\\$&"));
	});
}

export interface LinePart {
	readonly content: StyledText;
	readonly isPrompt: boolean;
}

/** Learns the prompts of a server that sends no GA or EOR, so that text which follows a prompt can be put on a line of its own. */
export class PromptShapes {
	/** How often the player has answered each prompt shape, with the most recent shape last. */
	private readonly answers = new Map<string, number>();

	private learnt: RegExp | null = null;

	answered(prompt: StyledText): void {
		const text = prompt.text();
		if (text.length > MAX_PROMPT_LENGTH || !NUMBER_THEN_SIGN.test(text)) {
			return;
		}
		const shape = shapeOf(text);
		const count = (this.answers.get(shape) ?? 0) + 1;
		this.answers.delete(shape);
		this.answers.set(shape, count);
		if (this.answers.size > MAX_SHAPES) {
			this.answers.delete(this.answers.keys().next().value!);
		}
		if (count === ANSWERS_TO_LEARN) {
			const shapes = [...this.answers].filter(([, answers]) => answers >= ANSWERS_TO_LEARN).map(([known]) => known);
			this.learnt = new RegExp(`^(?:${shapes.sort((a, b) => b.length - a.length).join("|")})`);
		}
	}

	/** Splits a line into the learnt prompts at its start and the text after them. Null if it doesn't start with a learnt prompt. */
	split(content: StyledText, endsInPrompt: boolean): LinePart[] | null {
		if (!this.learnt?.test(content.clean)) {
			return null;
		}
		const text = content.text();
		const parts: LinePart[] = [];
		for (let start = 0; start < text.length;) {
			const length = parts.length < MAX_PROMPTS_PER_LINE ? this.learnt.exec(text.slice(start))?.[0].length : undefined;
			const end = length === undefined ? text.length : start + length;
			parts.push({ content: end - start === text.length ? content : slice(content, start, end), isPrompt: length !== undefined || endsInPrompt });
			start = end;
		}
		return parts;
	}
}
