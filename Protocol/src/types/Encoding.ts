export const ENCODINGS = ["utf-8", "latin-1"] as const;

export type Encoding = typeof ENCODINGS[number];
