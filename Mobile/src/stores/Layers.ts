import type { ReactNode } from "react";
import { create } from "zustand";

/** What lies over the screens on a phone, by id, with the topmost last. */
export const useLayers = create<ReadonlyMap<string, ReactNode>>(() => new Map());

/** A layer that is already shown keeps its place in the pile. */
export function showLayer(id: string, content: ReactNode): void {
	useLayers.setState(layers => new Map(layers).set(id, content), true);
}

export function removeLayer(id: string): void {
	useLayers.setState(layers => new Map([...layers].filter(([other]) => other !== id)), true);
}
