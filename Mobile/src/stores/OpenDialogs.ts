import { create } from "zustand";

/** How many dialogs cover the screen. */
export const useOpenDialogs = create<number>(() => 0);
