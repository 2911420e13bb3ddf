// Each weight is roughly Chromium's worst-case time in microseconds, such as for text in a column one letter wide.
// `npm run bench -- widgets` measures the pages that come closest to the budgets.

/** Work on the main thread: parsing, style, layout and recording what to paint. */
export const LAYOUT = {
	budget: 54_000,

	element: 15,
	textRun: 7,
	character: 4,
	wideCharacter: 5,

	/** Right-to-left and joined scripts, combining marks and emoji. */
	complexCharacter: 20,

	/** The first use of a character outside ASCII may search the system's fonts. */
	newCharacter: 24,
	newFont: 250,
	newFamily: 300,

	/** These are charged for each character, because an inline element has a box on every line. */
	inlineAncestor: 1.3,
	paddedInlineAncestor: 10,

	selectorTest: 0.15,
	declaration: 0.3,
	parsedDeclaration: 2,
	variable: 3,
	generatedBox: 30,
	float: 25,
	positioned: 15,
	pinned: 50,
	clip: 15,
	scroller: 80,
	layer: 12,
	counter: 40,
	grid: 30,
	gridSpan: 60,
	gridTrack: 0.3,
	tableSlot: 0.35,

	/** The share of a box's weight that is paid again each time it is tried in another gap between floats. */
	retryShare: 0.5,

	image: 100,
	missingImage: 150,
	svgDocument: 1800,
	svgElement: 20,
	allImages: 30_000
} as const;

/** The extra cost of these elements, on top of `LAYOUT.element`. */
export const TAG_WEIGHTS: ReadonlyMap<string, number> = new Map([
	["button", 20], ["details", 110], ["fieldset", 30], ["hr", 5], ["img", 50], ["li", 45], ["meter", 100], ["progress", 40], ["q", 60], ["ruby", 20],
	["summary", 30]
]);

/**
 * Cost multipliers for nesting. A grid can lay its items out several times, so the work multiplies with each nested grid.
 * Flex boxes and tables cache most of their results.
 */
export const NESTING = { firstGrid: 1.2, innerGrid: 4, innerFlexible: 1.15, innerRelative: 1.6, maxFactor: 40, maxDepth: 14 } as const;

/** The cost of painting pixels, for a box as large as its widget. */
export const PAINT = {
	budget: 100_000,

	image: 150,
	gradient: 400,
	shadow: 500,
	characterShadow: 8,
	opacity: 250,
	dashes: 400,
	svgElement: 80,
	svgDetail: 5
} as const;

/**
 * Large text costs more.
 * A character's weight grows with the square of its size divided by `size`, up to `most`, where one character fills the widget.
 */
export const LARGE_TEXT = { size: 48, most: 200 } as const;
