import { create } from "zustand";

/** How far down the window the screen in front wants its toasts, or null where it has no wish. */
export const useToastTop = create<number | null>(() => null);
