import { spawnSync } from "node:child_process";
import type { SessionEvent } from "@mud-client/engine/client";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { BatchedWriter } from "../terminal/BatchedWriter";
import { concernsPlayer, remarkOn } from "../terminal/Remarks";
import type { Reporter } from "../terminal/Reporter";
import type { Keyboard } from "./Keyboard";

/**
 * Switches off the terminal driver's conversion of LF to CR LF, which would take a fifth of a flood's time. The reporter already writes CR LF.
 * Call this in raw mode, because leaving raw mode restores the setting.
 */
export function skipOutputProcessing(): void {
	spawnSync("stty", ["-opost"], { stdio: ["inherit", "ignore", "ignore"] });
}

/** Prints the game on a terminal, above a last row that holds the unfinished line and what is being typed. */
export class TerminalReporter implements Reporter {
	private readonly out = new BatchedWriter(text => this.keyboard.printAbove(text, this.open?.ansi() ?? ""));

	private open: StyledText | null = null;

	constructor(private readonly keyboard: Keyboard) {}

	report(event: SessionEvent): void {
		if (event.type === "line") {
			this.open = event.line.origin === "server" ? null : this.open;
			this.out.write(`${event.line.content.ansi()}\r\n`);
		}
		else if (event.type === "partial") {
			this.open = event.content;
			this.out.write("");
		}
		else if (concernsPlayer(event)) {
			this.out.write(remarkOn(event).replaceAll("\n", "\r\n"));
		}
	}

	end(): void {
		this.out.flush();
	}
}
