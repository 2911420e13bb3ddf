import type { WidgetSize } from "../../types/Widget";

const BASE64 = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

/** The search for a picture's size gives up after this many chunks, which no ordinary file has. */
const MAX_CHUNKS = 1200;

const JPEG = { marker: 0xff, baseline: 0xc0, extended: 0xc1, progressive: 0xc2 };
const GIF = { extension: 0x21, frame: 0x2c, hasPalette: 0x80 };
const WEBP_ANIMATED = 0x02;
const FOURTEEN_BITS = 0x3fff;

interface RasterHeader extends WidgetSize {
	readonly animated?: boolean;

	/** Whether it is decoded in several passes. */
	readonly progressive?: boolean;
}

/** Reads single bytes from base64, since decoding a whole picture is slow without a JIT. A byte past the end is 0. */
class Bytes {
	constructor(private readonly base64: string) {}

	at(index: number): number {
		const bit = index * 8;
		const first = Math.floor(bit / 6);
		const pair = BASE64.indexOf(this.base64[first] ?? "A") << 6 | BASE64.indexOf(this.base64[first + 1] ?? "A");
		return pair >> (4 - bit % 6) & 0xff;
	}

	bigEndian(index: number, length: number): number {
		return length === 0 ? 0 : this.bigEndian(index, length - 1) * 256 + this.at(index + length - 1);
	}

	littleEndian(index: number, length: number): number {
		return length === 0 ? 0 : this.at(index) + 256 * this.littleEndian(index + 1, length - 1);
	}

	has(index: number, text: string): boolean {
		for (let offset = 0; offset < text.length; offset++) {
			if (this.at(index + offset) !== text.charCodeAt(offset)) {
				return false;
			}
		}
		return true;
	}
}

function readPng(bytes: Bytes): RasterHeader | null {
	let index = 8;
	for (let count = 0; count < MAX_CHUNKS && bytes.has(12, "IHDR"); count++) {
		const animated = bytes.has(index + 4, "acTL");
		if (animated || bytes.has(index + 4, "IDAT")) {
			return { width: bytes.bigEndian(16, 4), height: bytes.bigEndian(20, 4), animated };
		}
		index += 12 + bytes.bigEndian(index, 4);
	}
	return null;
}

function readJpeg(bytes: Bytes): RasterHeader | null {
	let index = 2;
	for (let count = 0; count < MAX_CHUNKS && bytes.at(index) === JPEG.marker; count++) {
		const kind = bytes.at(index + 1);
		if (kind === JPEG.baseline || kind === JPEG.extended || kind === JPEG.progressive) {
			return { width: bytes.bigEndian(index + 7, 2), height: bytes.bigEndian(index + 5, 2), progressive: kind === JPEG.progressive };
		}
		// Only Huffman and quantisation tables, restart intervals, application data and comments may come first.
		if (![0xc4, 0xdb, 0xdd, 0xfe].includes(kind) && kind >> 4 !== 0xe) {
			return null;
		}
		index += 2 + bytes.bigEndian(index + 2, 2);
	}
	return null;
}

/** A frame may reach past the screen that the file declares, and a browser then enlarges the picture. */
function readGif(bytes: Bytes): RasterHeader | null {
	const paletteLength = (flags: number): number => flags & GIF.hasPalette ? 3 << ((flags & 7) + 1) : 0;
	const word = (at: number): number => bytes.littleEndian(at, 2);
	const extent = (screen: number, frame: number): number => Math.max(word(screen), word(frame) + word(frame + 4));
	let size: WidgetSize | null = null;
	let index = 13 + paletteLength(bytes.at(10));
	let inBlock = false;
	for (let count = 0; count < MAX_CHUNKS; count++) {
		const byte = bytes.at(index);
		if (inBlock) {
			index += byte + 1;
			inBlock = byte > 0;
		}
		else if (byte === GIF.extension) {
			index += 2;
			inBlock = true;
		}
		else if (byte === GIF.frame && !size) {
			size = { width: extent(6, index + 1), height: extent(8, index + 3) };
			index += 11 + paletteLength(bytes.at(index + 9));
			inBlock = true;
		}
		else {
			return size && { ...size, animated: byte === GIF.frame };
		}
	}
	return null;
}

function readWebp(bytes: Bytes): RasterHeader | null {
	if (bytes.has(12, "VP8X")) {
		return { width: bytes.littleEndian(24, 3) + 1, height: bytes.littleEndian(27, 3) + 1, animated: (bytes.at(20) & WEBP_ANIMATED) !== 0 };
	}
	if (bytes.has(12, "VP8L")) {
		const bits = bytes.littleEndian(21, 4);
		return { width: (bits & FOURTEEN_BITS) + 1, height: (bits >>> 14 & FOURTEEN_BITS) + 1 };
	}
	return bytes.has(12, "VP8 ") ? { width: bytes.littleEndian(26, 2) & FOURTEEN_BITS, height: bytes.littleEndian(28, 2) & FOURTEEN_BITS } : null;
}

/** Reads an image's size from its bytes, ignoring the URL's MIME type as a browser does. Returns null for anything but PNG, JPEG, GIF and WebP. */
export function readRasterHeader(base64: string): RasterHeader | null {
	const bytes = new Bytes(base64);
	if (bytes.has(0, "\x89PNG\r\n\x1a\n")) {
		return readPng(bytes);
	}
	if (bytes.has(0, "\xff\xd8")) {
		return readJpeg(bytes);
	}
	if (bytes.has(0, "GIF8")) {
		return readGif(bytes);
	}
	return bytes.has(0, "RIFF") && bytes.has(8, "WEBP") ? readWebp(bytes) : null;
}
