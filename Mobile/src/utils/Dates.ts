export function dateAndTime(time: number): string {
	return new Date(time).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });
}

export function timeOfDay(time: number): string {
	return new Date(time).toLocaleTimeString(undefined, { timeStyle: "short" });
}
