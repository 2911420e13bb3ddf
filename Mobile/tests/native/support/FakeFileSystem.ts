import { phone } from "./FakePhone";

/** As in expo-file-system, a handle reads and writes at its offset, and moves it on. */
class Handle {
	offset = 0;

	constructor(private readonly uri: string) {}

	readBytes(length: number) {
		const bytes = phone.files.get(this.uri)!.subarray(this.offset, this.offset + length);
		this.offset += bytes.length;
		return bytes;
	}

	writeBytes(bytes: Uint8Array) {
		const old = phone.files.get(this.uri)!;
		phone.files.set(this.uri, Buffer.concat([old.subarray(0, this.offset), bytes, old.subarray(this.offset + bytes.length)]));
		this.offset += bytes.length;
	}

	close() {}
}

export const Paths = { cache: "file:///cache", document: "file:///documents" };

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

export class File {
	uri: string;

	constructor(...parts: string[]) {
		this.uri = parts.join("/");
	}

	get exists() {
		return phone.files.has(this.uri);
	}

	get size() {
		return phone.files.get(this.uri)?.length ?? 0;
	}

	create() {
		phone.files.set(this.uri, Buffer.alloc(0));
	}

	open() {
		return new Handle(this.uri);
	}

	async bytes() {
		return phone.files.get(this.uri);
	}

	textSync() {
		return phone.files.get(this.uri)!.toString();
	}

	write(text: string) {
		phone.files.set(this.uri, Buffer.from(text));
	}

	rename(name: string) {
		const renamed = this.uri.replace(/[^/]*$/, name);
		phone.files.set(renamed, phone.files.get(this.uri)!);
		phone.files.delete(this.uri);
		this.uri = renamed;
	}
}
