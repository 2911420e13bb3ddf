import { describe, expect, test } from "@jest/globals";
import { MAX_UNSENT_BYTES } from "@mud-client/engine/platform";
import { Buffer } from "buffer";
import { PhoneTransport } from "@/platform/phone/PhoneTransport";
import { sockets } from "./support/FakeTcpModule";

function begin(tls?) {
	const transport = new PhoneTransport();
	const heard: string[] = [];
	transport.onData(packet => heard.push(Buffer.from(packet.subarray(0, packet.length)).toString("latin1")));
	transport.onClose(error => heard.push(`closed: ${error?.message ?? "cleanly"}`));
	const connecting = transport.connect("game.test", 4000, tls);
	return { transport, heard, connecting, socket: sockets.at(-1)! };
}

async function open() {
	const started = begin();
	started.socket.accept();
	await started.connecting;
	return started;
}

const settle = () => new Promise(resolve => setTimeout(resolve));

describe("the phone's transport", () => {
	test("carries every byte value both ways, without delay", async () => {
		const { transport, heard, socket } = await open();
		const bytes = Uint8Array.from({ length: 256 }, (_, value) => value);
		transport.write(bytes);
		socket.send(bytes);
		expect([...socket.received()]).toEqual([...bytes]);
		expect(heard).toEqual([Buffer.from(bytes).toString("latin1")]);
		expect(socket).toMatchObject({ host: "game.test", port: 4000, noDelay: true });
	});

	test("ignores a write before the socket opens and after it closes", async () => {
		const { transport, connecting, socket } = begin();
		transport.write(Uint8Array.of(1));
		socket.accept();
		await connecting;
		transport.close();
		transport.write(Uint8Array.of(2));
		expect(socket.written).toEqual([]);
	});

	test.each([[true, []], [false, ["closed: ENOBUFS"]]])("gives up on a game only if it has stopped reading (reading: %p)", async (reading, closes) => {
		const { transport, heard, socket } = await open();
		socket.reading = reading;
		transport.write(new Uint8Array(MAX_UNSENT_BYTES + 1));
		await settle();
		transport.write(Uint8Array.of(1));
		await settle();
		expect([heard, socket.state]).toEqual([closes, reading ? "open" : "closed"]);
	});

	test("rejects a refusal, and reports no close for it", async () => {
		const { heard, connecting, socket } = begin();
		socket.fail("Connection refused");
		await expect(connecting).rejects.toThrow("Connection refused");
		await settle();
		expect(heard).toEqual([]);
	});

	test.each([["Connection reset", "Connection reset"], [null, "ECONNRESET"]])("reports the error %p once, though a close follows", async (error, message) => {
		const { heard, socket } = await open();
		socket.fail(error);
		await settle();
		expect(heard).toEqual([`closed: ${message}`]);
	});

	test("gives what arrived during a pause before the close", async () => {
		const { transport, heard, socket } = await open();
		transport.pause();
		socket.send("Goodbye.");
		expect([socket.paused, heard]).toEqual([true, []]);
		socket.hangUp();
		await settle();
		expect(heard).toEqual(["Goodbye.", "closed: cleanly"]);
	});

	test("destroys a socket that is still connecting, and ignores a connect that was already on its way", async () => {
		const { transport, heard, connecting, socket } = begin();
		transport.close();
		expect(socket.state).toBe("closed");
		socket.accept();
		await expect(connecting).rejects.toThrow();
		expect(heard).toEqual([]);
	});

	test("asks the native module for TLS, and passes its refusal on", async () => {
		expect(begin().socket.options).toMatchObject({ secure: false });

		// iOS would read a null as a fingerprint that nothing matches.
		expect(begin({ trustedCertificate: null }).socket.options).toEqual(expect.not.objectContaining({ trustedCertificate: null }));
		const { connecting, socket } = begin({ trustedCertificate: "AB:CD" });
		expect(socket.options).toMatchObject({ secure: true, trustedCertificate: "AB:CD" });
		socket.fail("CERTIFICATE_REFUSED changed EF:01");
		await expect(connecting).rejects.toThrow("CERTIFICATE_REFUSED changed EF:01");
	});

	test("decodes only the part of a packet that is read", async () => {
		const { transport, socket } = await open();
		const packets = [];
		transport.onData(packet => packets.push(packet));
		const texts = ["abcdef", "abcdefg", "abcdefgh"];
		texts.forEach(text => socket.send(text));
		expect(packets.map(packet => [packet instanceof Uint8Array, packet.length])).toEqual(texts.map(text => [false, text.length]));
		for (let start = 0; start < 8; start++) {
			expect(packets.map(packet => Buffer.from(packet.subarray(start, start + 4)).toString())).toEqual(texts.map(text => text.slice(start, start + 4)));
		}
	});

	test("is silent after it is closed", async () => {
		const { transport, heard, socket } = await open();
		transport.pause();
		socket.send("late");
		transport.close();
		transport.close();
		await settle();
		expect([socket.state, heard]).toEqual(["closed", []]);
	});
});
