const MODE = { SECURE_LINE: 1, RESET: 3, SECURE_TAG: 4, LOCK_OPEN: 5, LOCK_SECURE: 6, LOCK_LOCKED: 7 };
const LOCKS = [MODE.RESET, MODE.LOCK_OPEN, MODE.LOCK_SECURE, MODE.LOCK_LOCKED];

const ENTITIES = new Map([["&lt;", "<"], ["&gt;", ">"], ["&amp;", "&"], ["&quot;", "\""], ["&apos;", "'"], ["&nbsp;", " "]]);
const ENTITY_NAMES = [...ENTITIES.keys()];
const TAG_START = /^<[a-z!/]/i;
const MAX_TAG_LENGTH = 2048;

/** Hides the MXP tags of a server that sends them though the option was refused. The text between tags stays. */
export class MxpFilter {
	/** Whether the text may now contain tags. */
	isOn = false;

	/** A tag has been hidden on this line. */
	hidTag = false;

	private locked = false;
	private forOneTag = false;

	/** An unfinished tag or entity, and the quote character that is open inside it. */
	private held = "";
	private quote = "";

	/** Takes the number of an `ESC [ n z` sequence. */
	setMode(mode: number): void {
		if (LOCKS.includes(mode)) {
			this.locked = mode === MODE.LOCK_SECURE;
		}
		if (mode === MODE.SECURE_TAG) {
			this.forOneTag ||= !this.isOn;
			this.isOn = true;
		}
		else {
			this.forOneTag = false;
			this.isOn = mode === MODE.SECURE_LINE || mode === MODE.LOCK_SECURE;
		}
	}

	endLine(): void {
		this.isOn = this.locked;
		this.forOneTag = false;
		this.hidTag = false;
	}

	/** Returns the text with its tags removed. */
	filter(text: string): string {
		let shown = "";
		let index = 0;
		while (this.isOn && index < text.length) {
			shown += this.read(text[index++]!);
			if (this.forOneTag && this.held === "") {
				this.forOneTag = false;
				this.isOn = false;
			}
		}
		return shown + text.slice(index);
	}

	/** Returns and clears the held text, which turned out not to be a tag. */
	release(): string {
		const { held } = this;
		this.held = "";
		this.quote = "";
		return held;
	}

	private read(character: string): string {
		if (this.held === "" && character !== "<" && character !== "&") {
			return character;
		}
		if (TAG_START.test(this.held)) {
			return this.readInTag(character);
		}
		const text = this.held + character;
		const entity = ENTITIES.get(text);
		if (entity === undefined && (text === "<" || TAG_START.test(text) || ENTITY_NAMES.some(name => name.startsWith(text)))) {
			this.held = text;
			return "";
		}
		const earlier = this.release();
		return entity ?? (earlier === "" ? character : earlier + this.read(character));
	}

	private readInTag(character: string): string {
		if (character === ">" && this.quote === "") {
			this.release();
			this.hidTag = true;
			return "";
		}
		if (character === this.quote) {
			this.quote = "";
		}
		// An apostrophe inside a word opens no quote.
		else if (this.quote === "" && "\"'".includes(character) && " =".includes(this.held.at(-1)!)) {
			this.quote = character;
		}
		this.held += character;
		return this.held.length > MAX_TAG_LENGTH ? this.release() : "";
	}
}
