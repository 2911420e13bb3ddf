/** Only a prompt's end is read, which also bounds the time that these patterns take. */
const PROMPT_LENGTH = 200;

const YES_OR_NO = /\by(es)?\s*(\/|\||,|or)\s*no?\b|\bno?\s*\/\s*y(es)?\b|[([]yn[)\]]|\(y\)es\b/i;
const ASIDE = /\([^)]*\)|\[[^\]]*\]/g;

/** The word must be in the last sentence, and not in quotes as in "type 'password' to reset it". */
const PASSWORD_REQUEST = /(^|[^a-z'"])(pass ?(word|wd|wort|phrase|code)|mot de passe|contraseña|senha|hasło|пароль|密码|密碼)(?![a-z'"])[^.!]*[.!\s]*$/i;
const SPEECH = /\b(says|tells you|shouts|whispers|gossips|chats|yells)\b/i;

export function isYesOrNoQuestion(prompt: string): boolean {
	return YES_OR_NO.test(prompt.slice(-PROMPT_LENGTH));
}

export function asksForPassword(prompt: string): boolean {
	const words = prompt.slice(-PROMPT_LENGTH).replace(ASIDE, " ");
	return PASSWORD_REQUEST.test(words) && !SPEECH.test(words) && !isYesOrNoQuestion(prompt);
}
