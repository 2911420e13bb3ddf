import { COMMAND } from "../../src/constants/Telnet";
import { GameStream } from "../../src/GameStream";
import { receiveAll } from "./Replay";

export const { IAC, SB, SE, GA, WILL, WONT, DO, DONT } = COMMAND;

/** Joins UTF-8 text, single bytes and byte arrays. */
export function bytes(...parts) {
	return Buffer.concat(parts.map(part => Buffer.from(typeof part === "number" ? [part] : part)));
}

export const sub = (option, ...payload) => bytes(IAC, SB, option, ...payload, IAC, SE);

/** A stream that records what it reports and writes, on a clock that the test moves. */
export class TestStream {
	time = 0;
	events = [];
	lines = [];
	written = [];

	constructor(encoding = "utf-8") {
		this.stream = new GameStream({ encoding, columns: 80, rows: 24, now: () => this.time }, {
			write: data => this.written.push(Buffer.from(data)),
			line: (content, prompt) => {
				this.lines.push(content);
				this.events.push([prompt ? "prompt" : "line", content.text()]);
			},
			echo: held => this.events.push(["echo", held]),
			gmcp: ({ name, data }) => this.events.push(["gmcp", name, data]),
			msdp: variables => this.events.push(["msdp", Object.fromEntries(variables)]),
			oversized: () => this.events.push(["oversized"]),
			securePort: port => this.events.push(["securePort", port]),
			broken: () => this.events.push(["broken"])
		});
	}

	/** One packet. */
	receive(...parts) {
		receiveAll(this.stream, bytes(...parts));
		return this;
	}

	wait(milliseconds) {
		this.time += milliseconds;
		return this;
	}

	texts() {
		return this.lines.map(line => line.text());
	}

	/** What was written since the last call. */
	takeWritten() {
		return Buffer.concat(this.written.splice(0));
	}
}
