import { GameStream } from "../../src/GameStream";

export function receiveAll(stream: GameStream, packet: Uint8Array) {
	let rest = packet;
	do {
		rest = rest.subarray(stream.receive(rest));
	} while (rest.length > 0);
}

/** What a stream makes of some packets, as JSON. It uses nothing of Node's, so that it also runs on Hermes. */
export function replay(packets: number[][]) {
	const events = [];
	const stream = new GameStream({ encoding: "utf-8", columns: 80, rows: 24, now: () => 0 }, {
		write: bytes => events.push(Array.from(bytes)),
		line: (content, prompt) => events.push([content.ansi(), content.spans(), prompt]),
		echo: held => events.push(held),
		gmcp: message => events.push(message),
		msdp: variables => events.push(Array.from(variables)),
		oversized: () => events.push("oversized"),
		securePort: port => events.push(port),
		broken: () => events.push("broken")
	});
	packets.forEach(packet => receiveAll(stream, Uint8Array.from(packet)));
	return events;
}
