import type { Line, SessionEvent } from "@mud-client/engine/client";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { BatchedWriter } from "../terminal/BatchedWriter";
import { concernsPlayer, remarkOn } from "../terminal/Remarks";
import type { Reporter } from "../terminal/Reporter";

/**
 * Prints the game to a pipe or a file, and the client's own words to standard error.
 * Nothing printed can be taken back, so an unfinished line waits until the triggers have seen it as a prompt.
 */
export class PipeReporter implements Reporter {
	private readonly out = new BatchedWriter(text => process.stdout.write(text));

	/** The prompt at the end of the output, which has no line break yet. */
	private prompt: StyledText | null = null;

	report(event: SessionEvent): void {
		if (event.type === "line") {
			this.printLine(event.line);
		}
		else if (event.type === "partial" && event.prompt && event.content) {
			this.out.write(this.continuation(event.content));
			this.prompt = event.content;
		}
		else if (concernsPlayer(event)) {
			this.printAside(remarkOn(event));
		}
	}

	end(): void {
		this.out.flush();
	}

	private printLine({ content, origin }: Line): void {
		if (origin === "client") {
			this.printAside(`${content.text()}\n`);
			return;
		}
		this.out.write(`${this.continuation(content, origin === "server")}\n`);
		this.prompt = null;
	}

	private continuation(content: StyledText, sameLine = true): string {
		if (!this.prompt) {
			return content.ansi();
		}
		const printed = this.prompt.text();
		const text = content.text();
		return sameLine && text.startsWith(printed) ? text.slice(printed.length) : `\n${content.ansi()}`;
	}

	private printAside(text: string): void {
		this.out.flush();
		process.stderr.write(text);
	}
}
