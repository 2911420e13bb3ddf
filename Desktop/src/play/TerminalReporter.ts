import type { SessionEvent } from "@mud-client/engine/types/Session";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { BatchedWriter } from "../terminal/BatchedWriter";
import { remarkOn } from "../terminal/Remarks";
import type { Reporter } from "../terminal/Reporter";
import type { Keyboard } from "./Keyboard";

/** Prints the game on a terminal, above a last row that holds the unfinished line and what is being typed. */
export class TerminalReporter implements Reporter {
	private readonly out = new BatchedWriter(text => this.keyboard.printAbove(text, this.open?.ansi() ?? ""));

	private open: StyledText | null = null;

	constructor(private readonly keyboard: Keyboard) {}

	report(event: SessionEvent): void {
		if (event.type === "line") {
			this.open = event.line.origin === "server" ? null : this.open;
			this.out.write(`${event.line.content.ansi()}\n`);
		}
		else if (event.type === "partial") {
			this.open = event.content;
			this.out.write("");
		}
		else if (event.type === "print" || event.type === "error") {
			this.out.write(remarkOn(event));
		}
	}

	end(): void {
		this.out.flush();
	}
}
