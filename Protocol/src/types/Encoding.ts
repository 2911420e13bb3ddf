export const ENCODINGS = ["utf-8", "latin-1", "cp437", "windows-1251", "koi8-r", "gbk", "big5", "shift_jis", "euc-kr"] as const;

export type Encoding = typeof ENCODINGS[number];
