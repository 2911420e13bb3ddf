import type { Block } from "@mud-client/engine/layout/Blocks";
import { createContext } from "react";
import type { Marks } from "./Runs";

/** What taps on game text do. Keep it the same object, since a new one renders every row again. */
export interface TextActions {
	/** Sends a link's command. Without it, command links are plain text. */
	readonly onCommand?: (command: string) => void;
	readonly onWordTap?: (word: string) => void;

	/** Leaves every tap to whatever lies around the text. */
	readonly inert?: boolean;

	/** Leaves all but the taps on links to it. */
	readonly passesTouches?: boolean;
}

export interface FrameActions extends TextActions {
	readonly onEnlarge?: (block: Block) => void;
}

export const ActionsContext = createContext<FrameActions>({ inert: true });
export const MarksContext = createContext<Marks | undefined>(undefined);
