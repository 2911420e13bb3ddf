const COARSE_POINTER = matchMedia("(pointer: coarse)");

/** Whether a finger is the main pointer. It is not on a laptop with a touch screen. */
export function isTouchScreen(): boolean {
	return COARSE_POINTER.matches;
}
