/** Each accented letter has its plain form beside it, since many servers send only ASCII. Stems take the endings of their language. */
const SPACED_WORDS = [
	"pass ?(?:word|wd|phrase|code)", "passwor(?:te?s?|de?t?)", "passord(?:et)?", "kennworte?s?", "wachtwoord", "paswoord", "mot de passe",
	"contrase(?:ñ|ny?)a", "contrasinal", "clave", "senha", "palavra[- ](?:passe|chave)", "pasahitz\\w*", "cyfrinair", "pasfhocal",
	"parol[aăeiu]\\w*", "parool\\w*", "salasana\\w*", "l(?:[öøo]|oe)senord\\w*", "adgangskode\\w*", "kodeord\\w*", "lykilor(?:ð|dh?)\\w*",
	"has[łl][oa]", "hesl[oa]", "geslo", "lozink[aeu]", "zapork[aeu]", "jelsz(?:[óo]|av)\\w*", "slapta[žz]od[įi]\\w*", "[şs][iİ]fre\\w*", "fjal[ëe]kalim\\w*",
	"парол[ьяаи][а-я]*", "лозинк[аеу]", "κωδικ[όο][ςυύ]?", "συνθηματικ[όο]", "m[aậâ]t kh[aẩâ]u"
];

const UNSPACED_WORDS = ["密码", "密碼", "口令", "パスワード", "ﾊﾟｽﾜｰﾄﾞ", "暗証番号", "合言葉", "비밀 ?번호", "암호", "패스워드", "รหัสผ่าน"];

/** The word for a password in the languages of Europe and East Asia. In quotes it is a command's name, as in "type 'password' to reset it". */
export const PASSWORD_WORD = `(?:(?:^|[^a-z'"])(?:${SPACED_WORDS.join("|")})(?![a-z'"])|[a-z]passwor[dt](?![a-z'"])|${UNSPACED_WORDS.join("|")})`;
