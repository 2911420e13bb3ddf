import type { Note } from "../html/Notes";
import type { Shape } from "../types/Widget";
import { countPathNumbers } from "./PathSize";

// Painting can pause between shapes and not inside one, so a single shape must be quick.

const MAX_PATH_NUMBERS = 2000;
const MAX_PICTURE_NUMBERS = 100_000;

/** The longest path data, which leaves room for numbers that Lua has printed at full precision. */
const MAX_PATH_LENGTH = 24 * MAX_PATH_NUMBERS;

/** Leaves out the paths that would take too long to paint, or to test a tap against. */
export function boundPicture(shapes: readonly Shape[], note: Note): Shape[] {
	let total = 0;
	return shapes.filter(shape => {
		if (shape.shape !== "path") {
			return true;
		}
		const numbers = shape.d.length > MAX_PATH_LENGTH ? Infinity : countPathNumbers(shape.d);
		if (numbers > MAX_PATH_NUMBERS) {
			note(`a path was left out: one may have ${MAX_PATH_NUMBERS} numbers, so draw it as several`);
			return false;
		}
		total += numbers;
		if (total > MAX_PICTURE_NUMBERS) {
			note(`later paths were left out: a picture's paths may have ${MAX_PICTURE_NUMBERS} numbers in all`);
		}
		return total <= MAX_PICTURE_NUMBERS;
	});
}
