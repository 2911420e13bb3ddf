import { describe, expect, jest, test } from "@jest/globals";
import { Buffer } from "buffer";
import { PhoneTransport } from "@/platform/phone/PhoneTransport";
import { sockets } from "./support/FakeTcpModule";

function begin() {
	const transport = new PhoneTransport();
	const heard: string[] = [];
	transport.onData(bytes => heard.push(Buffer.from(bytes).toString("latin1")));
	transport.onClose(error => heard.push(`closed: ${error?.message ?? "cleanly"}`));
	const connecting = transport.connect("game.test", 4000);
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

	test("destroys a socket that is still connecting only once it has opened", async () => {
		const { transport, heard, connecting, socket } = begin();
		const close = jest.spyOn(socket, "close");
		transport.close();
		expect(close).not.toHaveBeenCalled();
		socket.accept();
		await expect(connecting).rejects.toThrow();
		expect([socket.state, heard]).toEqual(["closed", []]);
	});

	test("is silent after it is closed, and leaves no socket paused", async () => {
		const { transport, heard, socket } = await open();
		transport.pause();
		socket.send("late");
		transport.close();
		transport.close();
		await settle();
		expect([socket.state, socket.paused, heard]).toEqual(["closed", false, []]);
	});
});
