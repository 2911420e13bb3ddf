import { describe, expect, it } from "vitest";
import { connected, GA, WILL_ECHO, WONT_ECHO } from "../support/TestGame";
import { BANNER, everythingVisible, SPY, STORED } from "./Support";

/** A session with a spying plugin, whose server has shown this text. */
async function spiedOn(text, profile) {
	const { game, player } = await connected(profile);
	game.addPlugin(SPY);
	player.receive(text);
	await game.wait(0.3);
	const leaks = () => game.clock.advance(0) ?? everythingVisible(player).includes("c4n");
	return { game, player, leaks };
}

describe("a command that carries a password", () => {
	it.each([
		["connect Bob c4nary", "connect Bob ********"],
		["co \"Old Bob\" c4nary;${x} ’s", "co \"Old Bob\" ********"],
		["CREATE Bob c4nary", "CREATE Bob ********"],
		["cr Bob pw;c4nary", "cr Bob ********"],
		["password c4nary c4nary2", "password ********"],
		["@password c4nary=c4nary2", "@password ********"],
		["@newpassword Eve=c4nary", "@newpassword Eve=********"]
	])("%j goes as typed, and shows as %j", async (typed, shown) => {
		const { game, player, leaks } = await spiedOn(BANNER);
		game.addAlias("co*", "say %0");
		player.type(typed);
		player.receive(`Huh? ${typed}\r\n`);
		expect([player.commands, player.screen("input"), player.session.history.get(), leaks()]).toEqual([[typed], [shown], [], false]);
	});

	it("is found among other commands, and in what an alias sends", async () => {
		const { game, player, leaks } = await spiedOn(BANNER);
		game.addAlias("me", "connect Bob c4nary");
		["WHO;connect Bob c4nary;look", "me"].forEach(line => player.type(line));
		expect([player.commands, leaks()]).toEqual([["WHO", "connect Bob c4nary", "look", "connect Bob c4nary"], false]);
	});

	it("is a login only where a banner showed one, until it has worked, and again after a drop", async () => {
		const plain = await spiedOn("Welcome.\r\n");
		plain.player.type("create a sword");
		expect(plain.player.session.history.get()).toEqual(["create a sword"]);

		const { player, leaks } = await spiedOn(BANNER);
		player.type("connect Bbo c4nary");
		player.receive("That player does not exist, or has a different password.\r\n");
		player.type("connect Bob c4nary");
		player.receive("1 failed connect since your last visit.\r\n");
		player.type("connect red wire");
		player.drop();
		player.type("connect Eve c4nary");
		expect([player.session.history.get(), leaks()]).toEqual([["connect red wire"], false]);
	});
});

describe("the word after a name", () => {
	it.each([
		["typed ahead", ["Bob"], "c4nary"],
		["typed ahead of a question too", ["Bob", "y"], "c4nary"],
		["after a separator", [], "Bob;c4nary"]
	])("is a secret when %s", async (_name, before, typed) => {
		const { player, leaks } = await spiedOn("Name? ");
		[...before, typed].forEach(line => player.type(line));
		expect([player.commands.at(-1), leaks()]).toEqual(["c4nary", false]);
	});

	it("answers an unusual question with no dialog, and masks no later text", async () => {
		const { game, player } = await spiedOn("Name? ");
		player.type("Bob");
		player.receive("Speak the word: ");
		await game.wait(1);
		player.type("mellon");
		player.receive("A mellon lies here.\r\n");
		player.type("dance");
		expect([player.eventsOf("password"), player.session.history.get()]).toEqual([[], ["Bob", "dance"]]);
		expect(player.screen()).toEqual(["Name? ", "Bob", "Speak the word: ", "A mellon lies here.", "dance"]);
	});

	it("opens no dialog at the prompt that it was typed ahead of", async () => {
		const { game, player } = await spiedOn("Name? ");
		player.type("Bob;c4nary");
		player.receive("Password: ", WILL_ECHO);
		await game.wait(1);
		player.receive(WONT_ECHO, "\r\n20hp> ");
		expect([player.eventsOf("password"), player.session.wantsPassword()]).toEqual([[], false]);
	});

	it.each([
		["Name? ", "Bob", "Bob\r\n", "k rat"],
		["Name? ", "Bob", "Bob\r\n", "look"],
		["Name? ", "Bob", "Bob\r\n", "northeast"],
		["Name? ", "Bob", "Bob\r\n", "myalias"],
		["Name? ", "Bob", "Is that right (Y/N)? ", "yeah"],
		["Name? ", "Bob", "Your choice: ", "warrior"],
		["Name? ", "Bob", "Taken. Name? ", "Bobby"],
		["Name? ", "Bob", "20hp> ", "dance"],
		["Name? ", "Bob Smith", "\r\n", "dance"],
		["Ready> ", "Bob", "\r\n", "dance"]
	])("is ordinary after %j, %j and %j, when it is %j", async (prompt, name, reply, typed) => {
		const { game, player } = await spiedOn(prompt);
		game.addAlias("myalias", "smile");
		player.type(name);
		player.receive(reply);
		player.type(typed);
		expect(player.session.history.get()).toEqual([name, typed]);
	});
});

describe("a password prompt with no WILL ECHO", () => {
	it.each([
		"Password:\r\n", "Please enter your password.\r\n> ", "What is your password?\r\n\r\n: ", "Bitte Passwort eingeben.\r\n>",
		"Kennwort: ", "Dein Charakterpasswort: ", "Wachtwoord: ", "Mot de passe : ", "Contraseña: ", "Contrasen\u0303a: ", "Contrasena: ", "Senha: ", "Parola d'ordine: ", "Parolă: ",
		"Lösenord: ", "Losenord: ", "Passord: ", "Adgangskode: ", "Anna salasanasi: ", "Hasło: ", "Podaj haslo: ", "Heslo: ", "Jelszó: ", "Jelszo: ", "Lozinka: ",
		"Slaptažodis: ", "Şifre: ", "Sifrenizi girin: ", "ПАРОЛЬ: ", "Κωδικός πρόσβασης: ", "请输入密码：", "請輸入您的密碼：\r\n", "パスワードを入力してください。\r\n> ", "비밀번호: ", "Mật khẩu: "
	])("is known in %j", async prompt => {
		const { player, leaks } = await spiedOn(prompt);
		expect([player.asking !== null, player.session.masksInput.get()]).toEqual([true, true]);
		player.type("c4nary two");
		expect([player.commands, player.session.masksInput.get(), leaks()]).toEqual([["c4nary two"], false, false]);
	});

	it.each([
		"1) Play  2) Change password  0) Leave > ", "1) Play\r\n2) Enter a new password\r\n> ", "Password changed.\r\n> ", "Wrong password.\r\n> ",
		"[OOC] Eve: what is the password?\r\n> ", "Type password to change it.\r\n> ", "Password accepted, press return: ", "The enclave: "
	])("is not %j", async prompt => {
		const { player } = await spiedOn(prompt);
		player.type("1");
		player.receive("12 coins, 1 gem\r\n");
		expect([player.eventsOf("password"), player.session.history.get(), player.screen().at(-1)]).toEqual([[], ["1"], "12 coins, 1 gem"]);
	});
});

describe("a password prompt that a plugin made", () => {
	it.each([
		`onLine("rat", function() echo("Password:") end)`,
		`onLine("rat", function() return { replace = "Session expired. Password: " } end)`,
		`onLine("rat", function() return { display = "Enter your password" } end)`
	])("gets neither the stored password nor the answer: %s", async source => {
		const { game, player, leaks } = await spiedOn("Name: ", { ...STORED, password: "stored" });
		game.addPlugin(source);
		player.receive("A rat.\r\n");
		expect(player.session.masksInput.get()).toBe(true);
		player.type("c4nary two");
		player.receive("Huh? c4nary two\r\n");
		player.type("dance now");
		expect([player.commands, player.session.history.get(), leaks()]).toEqual([["Bob", "c4nary two", "dance now"], ["dance now"], false]);
	});

	it("still hides a lone word once the game has shown more, but is not the game's own prompt restyled", async () => {
		const { game, player, leaks } = await spiedOn("Name: ", STORED);
		game.addPlugin(`onLine("rat", function() echo("Password:") end) onLine("Password", function(text) return { replace = "* " .. text } end)`);
		player.receive("Password: ", GA);
		expect(player.session.wantsPassword()).toBe(false);
		player.receive("20hp> ", GA, "A rat.\r\nIt squeaks.\r\n");
		player.type("c4nary");
		expect(leaks()).toBe(false);
	});
});

describe("the stored password", () => {
	it("is a secret as a whole command: in play, in a second tab and with no connection", async () => {
		const { game } = await connected(STORED);
		const player = await game.open(STORED);
		game.addPlugin(SPY);
		player.receive("20hp> ", GA);
		player.type(STORED.password);
		player.drop();
		player.type(` ${STORED.password}`);
		expect(player.commands).toEqual([STORED.password]);
		expect(everythingVisible(player)).not.toContain("c4n");
	});
});

describe("with no connection", () => {
	it("what is typed just after a drop at a password prompt is a secret", async () => {
		const { player, leaks } = await spiedOn("Password: ");
		player.drop();
		expect(player.session.masksInput.get()).toBe(false);
		["c4nary", "dance"].forEach(line => player.type(line));
		expect([player.session.history.get(), leaks()]).toEqual([["dance"], false]);
	});

	it("the answer to a plugin's prompt is a secret", async () => {
		const { game, player, leaks } = await spiedOn("Hello.\r\n");
		player.drop();
		game.addPlugin(`echo("Reconnecting. Password:")`);
		expect(player.session.masksInput.get()).toBe(true);
		player.type("c4nary two");
		expect([player.session.masksInput.get(), leaks()]).toEqual([false, false]);
	});
});

it.each(["c4nary is wrong.", "Wrong: c4na"])("masks a password in %j, which the close leaves unfinished", async last => {
	const { player, leaks } = await spiedOn("Password: ");
	player.type("c4nary");
	player.receive(last);
	player.drop();
	expect([player.screen().at(-1), leaks()]).toEqual([last.replace(/c4n\w+/, "********"), false]);
});

it("keeps masking a password, whatever password commands a plugin sends", async () => {
	const { game, player, leaks } = await spiedOn(BANNER);
	player.type("connect Bob c4nary");
	game.addPlugin(`for n = 1, 100 do send("password a" .. n .. " b" .. n) end`);
	player.receive("Huh? c4nary\r\n");
	expect([player.commands.length, leaks()]).toEqual([101, false]);
});

it("stops masking a password after 30 s on a game that never prompts", async () => {
	const { game, player } = await spiedOn(BANNER);
	player.type("connect Bob sword");
	await game.wait(30);
	player.receive("A sword lies here.\r\n");
	expect(player.screen().at(-1)).toBe("A sword lies here.");
});
