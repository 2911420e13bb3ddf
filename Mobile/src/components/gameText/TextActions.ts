import type { Block } from "@mud-client/engine/layout";
import { createContext } from "react";
import type { Marks } from "./Runs";

/** What taps on game text do. Memoise this object, because a new one re-renders every row. */
export interface TextActions {
	/** Sends a link's command. Without it, command links are plain text. */
	readonly onCommand?: (command: string) => void;
	readonly onWordTap?: (word: string) => void;

	/** Passes every tap to the enclosing view. */
	readonly inert?: boolean;

	/** Passes every tap to the enclosing view, except taps on links. */
	readonly passesTouches?: boolean;
}

interface FrameActions extends TextActions {
	readonly onEnlarge?: (block: Block) => void;
}

export const ActionsContext = createContext<FrameActions>({ inert: true });
export const MarksContext = createContext<Marks | undefined>(undefined);
