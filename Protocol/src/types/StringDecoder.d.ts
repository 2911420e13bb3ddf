// The package ships no types, and Node's own are not loaded here.
declare module "string_decoder" {
	export class StringDecoder {
		constructor(encoding: "utf8");
		write(bytes: Uint8Array): string;
	}
}
