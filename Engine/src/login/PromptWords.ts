import { PASSWORD_WORD } from "./PasswordWords";

/** Only this many characters of a text are checked, which bounds the time that the patterns below can take. */
const PROMPT_LENGTH = 200;

const ASIDE = /\([^)]*\)|\[[^\]]*\]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const ONLY_STARS = /^[*\s]*$/;
const SPEECH = /\b(says|asks|exclaims|tells you|pages|shouts|whispers|gossips|chats|yells)\b|^\s*[[<][^\]>]+[\]>] *\S+: +\S/i;

const ANY_PASSWORD_WORD = new RegExp(PASSWORD_WORD, "i");
const PASSWORD_IN_LAST_SENTENCE = new RegExp(`${PASSWORD_WORD}[^.!。！]*[.!。！\\s]*$`, "i");
const PASSWORD_REPORT = /\b(forgot(ten)?|lost) (your )?pass|password (was |has been )?(accepted|changed|ok|correct|saved|updated)\b/i;
const PASSWORD_ORDER = /\b(enter|type|retype|give( me)?|choose|pick|confirm|what is|what's)( (in|your|a|the|new|old|current|account))* pass ?\w+( again| now| below| please| for \S+)?\W*$/i;
const FOREIGN_ORDER = /eingeben|\bgib\b|entre[zr]|saisi|introdu|ingres|digit[ea]|inserisci|podaj|zadej|введи|输入|輸入|入力|입력/i;
const LONE_LABEL = /^[^:：]*[:：]$/;
const ASKING_END = /[:?>：？＞]$/;

const YES_OR_NO = /\by(es)?\s*(\/|\||,|or)\s*no?\b|\bno?\s*\/\s*y(es)?\b|[([]yn[)\]]|\(y\)es\b|\b(ja?|o|oui|s[ií]?|sim|t|tak)\s*\/\s*n(ein|ee|on|[aã]?o|ie)?\b|да?\s*\/\s*н|是\s*\/\s*否/i;
const CLOSED_QUESTION = /(^|[.!] )(do|does|did|would|will|are|is|can|shall|should|have|want|use|enable) [^.!]*\?$/i;
const NAME = /\b(name|username|login|account|handle|nom|nombre|nome|naam|namn|navn|nimi|imi[eę])\b[^.!]*$|^(character|player|user)\W*$|\bwho (are you|art thou)|\bcall(ed)? (you|thee)\b|\bbe (known|called)\b|имя|名字|姓名|名前|帐号|帳號|账号|이름|아이디/i;
const NOT_A_NAME = /\b(secret|key|pin|code)\b|\b(press|hit)\b[^,]*\bto (log ?in|continue)\W*$/i;
const PAUSE = /\b(press|hit|push|type)\W+(the\W+)?(return|enter|any key|a key)\b|[[<(](return|enter|more)\b|\b(return|enter)\W+to continue|--\s*more\s*--/i;
const MENU_ITEM = /^[-*\s]*[[(<]?(\w{1,2})(?:[)\]>]|\s?[.:-]\s)\s*\S/;
const INLINE_MENU = /(^|\s)[[(]?\w[)\]] ?[a-z].*\s[[(]?\w[)\]] ?[a-z]|(^|\s)\d\. [a-z].*\s\d\. [a-z]/i;
const CHOICE = /\b(choice|selection|option|menu)\b|^(please )?(select|choose)\W*$|[[(]\d+-\d+[)\]]|[[(][a-z](\/[a-z])+[)\]]/i;
const STATUS = /\d\s*(hp|h|hits?|health|mp|mana|mv|sp)\b|\b(hp|health)\W{0,3}\d|\d[^>]*>$/i;

const AGAIN = /\b(again|re-?(type|enter)|confirm|repeat|verify)\b/i;
const NEW_PASSWORD = /\b(new|choose|pick|create|a) (\w+ )?pass/i;
const REFUSAL = /\b(wrong|incorrect|invalid|illegal|failed|failure|denied|sorry|unknown|bad|already|no such|different password|try again|not (exist|found|allowed|match|recogni[sz]ed))\b/i;
const PAST_FAILURES = /\b(since|last)\b/i;
const ONE_LINE_FORM = /\b(connect|create)\s+["']?(?:[<[({][^>\])}]{1,30}[>\])}]|\S*(?:name|player|character|user)\S*)["']?\s+[<[({]?(?:your[ _-]?)?pass/i;

function endOf(text: string): string {
	return text.slice(-PROMPT_LENGTH).trim();
}

/** Whether the text is blank or only stars, which is how some servers echo a password. Such a line is never a prompt. */
export function isHiddenInput(text: string): boolean {
	return ONLY_STARS.test(text);
}

export function isSpeech(text: string): boolean {
	return SPEECH.test(text.slice(0, PROMPT_LENGTH));
}

export function endsByAsking(text: string): boolean {
	return ASKING_END.test(endOf(text));
}

export function mentionsPassword(text: string): boolean {
	return ANY_PASSWORD_WORD.test(endOf(text).replace(COMBINING_ACCENTS, ""));
}

export function asksForPassword(prompt: string): boolean {
	const end = endOf(prompt);
	const words = end.replace(COMBINING_ACCENTS, "").replace(ASIDE, " ");
	return PASSWORD_IN_LAST_SENTENCE.test(words) && ![PASSWORD_REPORT, SPEECH, YES_OR_NO, INLINE_MENU].some(pattern => pattern.test(end));
}

/**
 * Whether a finished line asks for a password, since some servers end their prompts with a line break.
 * This is stricter than `asksForPassword`, because most finished lines that mention a password are not prompts.
 */
export function lineAsksForPassword(line: string): boolean {
	const end = endOf(line);
	const isRequest = LONE_LABEL.test(end) || (!/[:：]./.test(end) && (PASSWORD_ORDER.test(end) || FOREIGN_ORDER.test(end)));
	return line.length <= PROMPT_LENGTH && isRequest && asksForPassword(end) && menuKeyOf(end) === null;
}

export function asksForNewPassword(prompt: string): boolean {
	return NEW_PASSWORD.test(endOf(prompt));
}

export function asksAgain(prompt: string): boolean {
	return AGAIN.test(endOf(prompt));
}

/** The kind of question that the text asks, if any. Password prompts are detected separately. */
export function questionIn(text: string): "yesOrNo" | "menu" | "name" | "pause" | null {
	const end = endOf(text);
	if (isSpeech(end)) {
		return null;
	}
	if (YES_OR_NO.test(end)) {
		return "yesOrNo";
	}
	if (INLINE_MENU.test(end)) {
		return "menu";
	}
	const words = end.replace(ASIDE, " ").replace(/[.!\s]+$/, "");
	if (NAME.test(words) && !NOT_A_NAME.test(words)) {
		return "name";
	}
	return CLOSED_QUESTION.test(end) ? "yesOrNo" : PAUSE.test(end) ? "pause" : CHOICE.test(end) ? "menu" : null;
}

/** Whether a prompt shows a character's condition, such as `100hp 50mv>`, which only happens in play. */
export function isStatus(prompt: string): boolean {
	return STATUS.test(endOf(prompt));
}

/** The key of a menu item, such as "0" for `0) Leave`. Null if the line is not a menu item. */
export function menuKeyOf(line: string): string | null {
	return MENU_ITEM.exec(line.slice(0, PROMPT_LENGTH))?.[1] ?? null;
}

/** Whether the line reports a failed login. "3 failed attempts since your last login" follows a successful one, so it doesn't count. */
export function refusesLogin(line: string): boolean {
	return REFUSAL.test(endOf(line)) && !PAST_FAILURES.test(endOf(line));
}

/** The command, in lower case, of a banner line such as `connect <name> <password>`. Null for any other line. */
export function oneLineFormIn(line: string): string | null {
	const command = ONE_LINE_FORM.exec(line.slice(0, PROMPT_LENGTH))?.[1];
	return command && !isSpeech(line) ? command.toLowerCase() : null;
}
