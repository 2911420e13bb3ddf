/** Only a prompt's end is read, which also bounds the time that these patterns take. */
const PROMPT_LENGTH = 200;

const YES_OR_NO = /\by(es)?\s*(\/|\||,|or)\s*no?\b|\bno?\s*\/\s*y(es)?\b|[([]yn[)\]]|\(y\)es\b/i;
const ASIDE = /\([^)]*\)|\[[^\]]*\]/g;

/** The word must be in the last sentence, and not in quotes as in "type 'password' to reset it". */
const PASSWORD_REQUEST = /(^|[^a-z'"])(pass ?(word|wd|wort|phrase|code)|mot de passe|contraseña|senha|hasło|пароль|密码|密碼)(?![a-z'"])[^.!]*[.!\s]*$/i;
const SPEECH = /\b(says|tells you|shouts|whispers|gossips|chats|yells)\b/i;
const LONE_LABEL = /^[^:]*:\s*$/;
const ONLY_STARS = /^[*\s]*$/;

/** What a server shows for the password that it is given. It asks for nothing, however long it stays unfinished. */
export function isHiddenInput(text: string): boolean {
	return ONLY_STARS.test(text);
}

export function isYesOrNoQuestion(prompt: string): boolean {
	return YES_OR_NO.test(prompt.slice(-PROMPT_LENGTH));
}

export function asksForPassword(prompt: string): boolean {
	const words = prompt.slice(-PROMPT_LENGTH).replace(ASIDE, " ");
	return PASSWORD_REQUEST.test(words) && !SPEECH.test(words) && !isYesOrNoQuestion(prompt);
}

/** Some servers end even their prompts with a line break. Most finished lines that mention a password are no prompts, so this is stricter. */
export function lineAsksForPassword(line: string): boolean {
	return line.length <= PROMPT_LENGTH && LONE_LABEL.test(line) && asksForPassword(line);
}
