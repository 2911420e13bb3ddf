/**
 * Words for "password" in languages that put spaces between words.
 * Accented letters also match their plain forms, because many servers send only ASCII, and the stems allow for inflected endings.
 */
const SPACED_WORDS = [
	"pass ?(?:word|wd|phrase|code)", "passwor(?:te?s?|de?t?)", "passord(?:et)?", "kennworte?s?", "wachtwoord", "paswoord", "mot de passe",
	"contrase(?:ñ|ny?)a", "contrasinal", "clave", "senha", "palavra[- ](?:passe|chave)", "pasahitz\\w*", "cyfrinair", "pasfhocal",
	"parol[aăeiu]\\w*", "parool\\w*", "salasana\\w*", "l(?:[öøo]|oe)senord\\w*", "adgangskode\\w*", "kodeord\\w*", "lykilor(?:ð|dh?)\\w*",
	"has[łl][oa]", "hesl[oa]", "geslo", "lozink[aeu]", "zapork[aeu]", "jelsz(?:[óo]|av)\\w*", "slapta[žz]od[įi]\\w*", "[şs][iİ]fre\\w*", "fjal[ëe]kalim\\w*",
	"парол[ьяаи][а-я]*", "лозинк[аеу]", "κωδικ[όο][ςυύ]?", "συνθηματικ[όο]", "m[aậâ]t kh[aẩâ]u"
];

const UNSPACED_WORDS = ["密码", "密碼", "口令", "パスワード", "ﾊﾟｽﾜｰﾄﾞ", "暗証番号", "合言葉", "비밀 ?번호", "암호", "패스워드", "รหัสผ่าน"];

/**
 * Matches the word for "password" in the languages of Europe and East Asia.
 * A quoted word is skipped, because it names a command, as in "type 'password' to reset it".
 */
export const PASSWORD_WORD = `(?:(?:^|[^a-z'"])(?:${SPACED_WORDS.join("|")})(?![a-z'"])|[a-z]passwor[dt](?![a-z'"])|${UNSPACED_WORDS.join("|")})`;
