import { type Ref, useEffect, useState } from "react";
import type { Camera } from "./UseCamera";

/** A trackpad's pinch arrives as small wheel steps with Ctrl held. */
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };
const SETTLE_AFTER_MS = 120;

/**
 * Returns props that make the view zoom with the mouse wheel.
 * It adds its own listener, because React's is passive and can't stop a pinch from zooming the page.
 */
export function useWheelZoom(camera: Camera): { ref: Ref<HTMLElement> } {
	const [element, setElement] = useState<HTMLElement | null>(null);
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout>;
		function onWheel(event: WheelEvent): void {
			event.preventDefault();
			const { left, top } = element!.getBoundingClientRect();
			camera.zoom(Math.exp(-event.deltaY * ZOOM_PER_PIXEL[event.ctrlKey ? "pinch" : "wheel"]), { x: event.clientX - left, y: event.clientY - top });
			clearTimeout(timer);
			timer = setTimeout(camera.settle, SETTLE_AFTER_MS);
		}
		element?.addEventListener("wheel", onWheel, { passive: false });
		return () => element?.removeEventListener("wheel", onWheel);
	}, [element, camera]);
	return { ref: setElement };
}
