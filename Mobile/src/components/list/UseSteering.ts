import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { type Aim, offsetFor } from "./Aim";
import type { ListRow } from "./Rows";

const STEADY_FRAMES = 2;
const MAX_FRAMES = 60;

/** The list counts as being at its aim within this many points, because a finger may have moved it since it was scrolled there. */
const NEAR = 200;

/**
 * Scrolls a list to an aim. That takes a few frames, because rows are only measured near the view, and measuring them moves the aim.
 * @returns A function to call whenever the list has been laid out.
 */
export function useSteering<Row extends ListRow>(
	list: RefObject<FlashListRef<Row> | null>,
	rows: readonly Row[],
	aim: Aim | null,
	onArrival: () => void
): () => void {
	const course = useRef({ aim, offset: NaN, steadyFrames: 0 }).current;

	function steer(): void {
		const offset = aim && list.current && offsetFor(list.current, rows, aim);
		if (offset === null) {
			return;
		}
		if (aim !== course.aim || offset !== course.offset || Math.abs(list.current!.getAbsoluteLastScrollOffset() - offset) > NEAR) {
			Object.assign(course, { aim, offset, steadyFrames: 0 });
			list.current!.scrollToOffset({ offset, animated: false });
		}
	}

	const hasArrived = useEffectEvent((frames: number): boolean => {
		steer();
		const arrived = ++course.steadyFrames > STEADY_FRAMES || frames >= MAX_FRAMES;
		if (arrived) {
			onArrival();
		}
		return arrived;
	});

	useEffect(() => {
		if (!aim) {
			return undefined;
		}
		let frames = 0;
		let frame = requestAnimationFrame(function check() {
			if (!hasArrived(++frames)) {
				frame = requestAnimationFrame(check);
			}
		});
		return () => cancelAnimationFrame(frame);
	}, [aim]);

	return steer;
}
