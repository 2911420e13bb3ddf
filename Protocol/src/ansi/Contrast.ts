const MIN_CONTRAST = 3;
const MIX_STEPS = 10;
const MAX_CHANNEL = 255;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** On a background lighter than this, black text has more contrast than white. */
const MIDDLE_LUMINANCE = 0.179;

export const toHex = (channels: number[]): string => `#${channels.map(channel => channel.toString(16).padStart(2, "0")).join("")}`;

const channelsOf = (hex: string): number[] => [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16));

/** WCAG's relative luminance. */
function luminance(channels: number[]): number {
	return channels.reduce((sum, channel, index) => {
		const level = channel / MAX_CHANNEL;
		return sum + CHANNEL_WEIGHTS[index]! * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
	}, 0);
}

const contrast = (a: number, b: number): number => (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);

/** The text's colour, mixed with just enough black or white to make it readable on the background. */
export function readableOn(ground: string, text: string): string {
	const groundLuminance = luminance(channelsOf(ground));
	const extreme = groundLuminance > MIDDLE_LUMINANCE ? 0 : MAX_CHANNEL;
	const channels = channelsOf(text);
	let mixed = channels;
	for (let step = 1; contrast(luminance(mixed), groundLuminance) < MIN_CONTRAST; step++) {
		mixed = channels.map(channel => Math.round(channel + (extreme - channel) * step / MIX_STEPS));
	}
	return toHex(mixed);
}
