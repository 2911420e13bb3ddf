/** Ends a timer or a subscription. Safe to call at any time, and more than once. */
export type Cancel = () => void;
