import { createInterface, type Interface, type Key } from "node:readline";
import { Writable } from "node:stream";
import type { Session } from "@mud-client/engine/client";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";

const CLEAR_DOWN = "\r\x1b[J";

const cursorUp = (rows: number): string => rows > 0 ? `\x1b[${rows}A` : "";

function setLine(editor: Interface, text: string): void {
	editor.write(null, { ctrl: true, name: "e" });
	editor.write(null, { ctrl: true, name: "u" });
	editor.write(text);
}

/** A terminal's last row: the prompt and a line editor, which hides passwords. */
export class Keyboard {
	private editor: Interface | null = null;

	private prompt = "";

	private muted = false;

	/** The text that was in the editor when a password prompt appeared. Null at other times. */
	private setAside: string | null = null;

	constructor(private readonly input: NodeJS.ReadStream, private readonly screen: NodeJS.WriteStream) {}

	listen(session: Session, quit: () => void): void {
		const history: string[] = [];
		const editor = createInterface({ input: this.input, output: this.editorOutput(), terminal: true, prompt: "", history });
		const followPassword = (): void => this.setHiding(editor, session.wantsPassword());
		this.editor = editor;
		session.events.on(event => event.type === "input" && !session.wantsPassword() && this.setAside === null && setLine(editor, StyledText.plain(event.text).text()));
		editor.on("close", quit);
		editor.on("line", line => {
			// The session echoes the command itself, so the editor's copy is erased.
			editor.setPrompt(this.setAside === null ? this.prompt + line : this.prompt);
			this.printAbove("", this.prompt);
			session.submit(line);
			followPassword();
		});
		this.input.prependListener("keypress", (_character, key: Key) => {
			// The editor's history is replaced with the session's, because only the session knows which lines contain passwords.
			history.splice(0, Infinity, ...session.history.get().toReversed());
			if (key.name === "escape") {
				session.cancelPassword();
			}
			followPassword();
		});
	}

	printAbove(text: string, prompt: string): void {
		const editor = this.setAside === null ? this.editor : null;
		this.prompt = prompt;
		if (editor && editor.getPrompt() + editor.line + prompt === "") {
			this.screen.write(text);
			return;
		}
		this.screen.write(cursorUp(editor?.getCursorPos().rows ?? 0) + CLEAR_DOWN + text + (editor ? "" : prompt));
		if (editor) {
			// Readline starts a redraw by moving up over the previous one's rows.
			// A muted redraw finds that row count, and blank rows are written to match it.
			editor.setPrompt(prompt);
			this.muted = true;
			editor.prompt(true);
			this.muted = false;
			this.screen.write("\n".repeat(editor.getCursorPos().rows));
			editor.prompt(true);
		}
	}

	close(): void {
		this.editor?.removeAllListeners("close");
		this.editor?.close();
		this.editor = null;
	}

	private setHiding(editor: Interface, hiding: boolean): void {
		if (hiding === (this.setAside !== null)) {
			return;
		}
		const { line } = editor;
		setLine(editor, this.setAside ?? "");
		this.setAside = hiding ? line : null;
		this.printAbove("", this.prompt);
	}

	private editorOutput(): Writable {
		const output = new Writable({
			decodeStrings: false,
			write: (text: string, _encoding, done) => {
				if (!this.muted && this.setAside === null && text !== "\r\n") {
					this.screen.write(text);
				}
				done();
			}
		});
		return Object.defineProperty(output, "columns", { get: () => this.screen.columns });
	}
}
