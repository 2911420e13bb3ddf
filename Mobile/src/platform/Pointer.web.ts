const COARSE_POINTER = matchMedia("(pointer: coarse)");

/** Whether a finger is the main pointer. A laptop with a touch screen has a finer one. */
export function isTouchScreen(): boolean {
	return COARSE_POINTER.matches;
}
