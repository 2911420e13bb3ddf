import type { StoreApi } from "zustand";
import type { EditorState } from "../code/EditorState";

/** Only the parts that show the source subscribe, so that a key does not render the whole screen. */
export type EditorStore = StoreApi<EditorState>;
