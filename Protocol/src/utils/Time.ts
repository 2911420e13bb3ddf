export type Milliseconds = number & { readonly unit: "milliseconds" };
export type Seconds = number & { readonly unit: "seconds" };

export const milliseconds = (count: number): Milliseconds => count as Milliseconds;
export const seconds = (count: number): Seconds => count as Seconds;
export const toMilliseconds = (duration: Seconds): Milliseconds => milliseconds(duration * 1000);
export const toSeconds = (duration: Milliseconds): Seconds => seconds(duration / 1000);
