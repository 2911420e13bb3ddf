import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { slice } from "@mud-client/protocol/ansi/TextEdits";

const ANSWERS_TO_LEARN = 2;
const MAX_SHAPES = 16;
const MAX_PROMPTS_PER_LINE = 16;
const MAX_PROMPT_LENGTH = 200;

/** Lines are matched with their colour codes in, which spares building the plain text of each. */
const COLOURS = "(?:\\x1b\\[[\\d;:]*m)*";
const NUMBER = `(?:-${COLOURS})?\\d{1,15}(?!\\d)`;
const TOKEN = /-?\d+| +(?=\S)|[^]/g;

/** Text that ends in a letter or a digit is more likely the start of a split line. */
const NUMBER_THEN_SIGN = /\d.*[^\sA-Za-z\d]\s*$/;

/** The pattern of a prompt whose numbers, and the padding around them, may change. */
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

/** Learns the prompts of a server that marks none, so that a reply which follows one starts a line of its own. */
export class PromptShapes {
	/** How often the player has answered each shape, with the latest last. */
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

	/** The learnt prompts that a line starts with, and then the rest of it. Null if it starts with none. */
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
