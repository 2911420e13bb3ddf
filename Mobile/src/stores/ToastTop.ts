import { create } from "zustand";

/** The distance from the top of the window at which the focused screen wants toasts, or null for the default. */
export const useToastTop = create<number | null>(() => null);
