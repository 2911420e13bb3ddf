/** The widths that games wrap at. Text that was wrapped by hand falls a little short of its width. */
const WRAP_COLUMNS = { min: 60, minByHand: 56, max: 160 };

/** How many characters longer than a full line the next line may be. Descriptions wrapped by hand have ragged edges. */
const RAGGEDNESS = 18;

const LETTER = "A-Za-z\u00c0-\u04ff";
const MAY_BREAK_MID_SENTENCE = /[^.!?]/;
const ENDS_IN_WORD = new RegExp(`(?:[${LETTER}\\d,;]|[${LETTER} ]-+|s')$`);
const ENDS_IN_ASIDE = /[^.!?]['")]$/;
const ENDS_IN_LINK_WORD = /(?:,| (?:the|an?|of|to|and|or|in|on|at|by|for|from|with|into|as|is|are|his|its|their|your))$/i;
const OPENS_WITH_WORD = new RegExp(`^['"(]?[${LETTER}\\d]`);
const OPENS_IN_LOWER_CASE = /^['"(]?[a-z\u00df-\u00ff\u0430-\u045f]/;

/** A speaker, a field's name or a list's number. */
const OPENS_WITH_LABEL = /^(?:[\w']+ *: |\d+[.)] |[a-z]\) )/;
const OPENS_WITH_ARTICLE = /^ *(?:an?|the|some) /;
const IS_SPEECH = /^ *(?:[[<(].{1,30}[\]>)]|[\w' ]{1,30}:) /;
const HAS_SENTENCE_BREAK = /[a-z][.!?] +[A-Z]/;

/** A line of prose that the next one may continue. */
interface OpenLine {
	/** Without trailing spaces. */
	readonly text: string;

	/** Whether it continues the line before it. */
	readonly continues: boolean;
}

const firstWordOf = (text: string): string => text.trimStart().split(" ", 1)[0]!;

/** Whether the line broke only because the next word would not fit. */
function isFull(above: string, text: string, leastWidth: number): boolean {
	const needed = above.length + 1 + firstWordOf(text).length;
	return needed > leastWidth && needed + RAGGEDNESS >= text.length && above.includes(" ");
}

/** Whether two lines start alike. That is typical of a list of items or events, and rare in the first two lines of a paragraph. */
function areListed(above: string, text: string): boolean {
	return firstWordOf(above) === firstWordOf(text) || (OPENS_WITH_ARTICLE.test(above) && OPENS_WITH_ARTICLE.test(text));
}

/**
 * Whether a line goes on with a sentence that the game broke to fit its width.
 * @param together Whether the two arrived at about the same time, as the lines of one message do.
 */
export function continuesProse({ text: above, continues }: OpenLine, text: string, together: boolean): boolean {
	if (above.length > WRAP_COLUMNS.max || !MAY_BREAK_MID_SENTENCE.test(above.slice(-1))) {
		return false;
	}
	const words = text.trimStart();
	const leastWidth = continues || ENDS_IN_LINK_WORD.test(above) ? WRAP_COLUMNS.minByHand : WRAP_COLUMNS.min;
	if (!isFull(above, text, leastWidth) || !OPENS_WITH_WORD.test(words) || OPENS_WITH_LABEL.test(words) || (!continues && areListed(above, text))) {
		return false;
	}
	const inParagraph = continues || (!IS_SPEECH.test(above) && (/^ {2,4}[A-Z]/.test(above) || HAS_SENTENCE_BREAK.test(above)));
	if (OPENS_IN_LOWER_CASE.test(words)) {
		// Speech often has no full stop, and some games start events in lower case, as in "a rat arrives".
		const mayBeEvent = !together || (IS_SPEECH.test(above) && OPENS_WITH_ARTICLE.test(text));
		return ENDS_IN_WORD.test(above) ? !mayBeEvent || inParagraph || ENDS_IN_LINK_WORD.test(above) : inParagraph && ENDS_IN_ASIDE.test(above);
	}

	// A line that starts with a capital may be a new message, so joining it needs more evidence.
	const opensSentence = /^(?:You|An?|The|It|There) /.test(words);
	const isUnfinished = inParagraph || (ENDS_IN_LINK_WORD.test(above) && !IS_SPEECH.test(above));
	return together && words === text && ENDS_IN_WORD.test(above) && !opensSentence && isUnfinished;
}
