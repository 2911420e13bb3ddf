import type { Line, Session } from "@mud-client/engine/client";
import { blocksOf, type Match, search } from "@mud-client/engine/layout";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { Mark, Marks } from "@/components/gameText/Runs";
import { useTextSettings } from "@/hooks/UseTextSettings";

export interface Found {
	/** The scrollback as it was when it was searched. */
	readonly lines: readonly Line[];

	/** Newest first. */
	readonly matches: readonly Match[];
	readonly current: number;
}

export interface Search {
	/** Null until there is something to look for. */
	readonly found: Found | null;
	readonly marks: Marks | undefined;

	/** Moves to the next older match for 1, or the next newer one for -1. It wraps around at either end. */
	step(by: 1 | -1): void;
}

const TYPING_PAUSE_MS = 150;

/** More than the longest paragraph or table that usually follows a line. */
const LINES_BELOW = 40;

function marksOf({ matches, current }: Found): Marks {
	const marks = new Map<number, Mark[]>();
	matches.forEach((match, index) => match.forEach(({ id, start, end }) => {
		marks.set(id, [...marks.get(id) ?? [], { start, end, kind: index === current ? "current" : "match" }]);
	}));
	marks.forEach(inLine => inLine.sort((a, b) => a.start - b.start));
	return marks;
}

/** Searches a session's scrollback when typing pauses, and calls `reveal` for the current match. */
export function useSearch(session: Session, query: string, reveal: (lines: readonly Line[], id: number, share: number) => void): Search {
	const { mode } = useTextSettings();
	const [found, setFound] = useState<Found | null>(null);
	const blank = query.trim() === "";
	if (blank && found) {
		setFound(null);
	}

	useEffect(() => {
		if (blank) {
			return undefined;
		}
		const timer = setTimeout(() => {
			const lines = session.output.get();
			setFound({ lines, matches: search(lines, query), current: 0 });
		}, TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [session, query, blank]);

	const show = useEffectEvent(({ lines, matches, current }: Found) => {
		const range = matches[current]?.[0];
		if (range) {
			const from = lines.findIndex(line => line.id === range.id);
			const block = blocksOf(lines, { from, to: Math.min(lines.length, from + LINES_BELOW) }, mode)[0]!.lines;
			const index = block.findIndex(laid => laid.line.id === range.id);
			reveal(lines, range.id, (index + range.start / Math.max(1, block[index]!.text.length)) / block.length);
		}
	});
	useEffect(() => {
		if (found) {
			show(found);
		}
	}, [found]);

	return {
		found,
		marks: useMemo(() => found ? marksOf(found) : undefined, [found]),
		step: by => setFound(last => last?.matches.length ? { ...last, current: (last.current + by + last.matches.length) % last.matches.length } : last)
	};
}
