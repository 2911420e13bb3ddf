import { describe, expect, it } from "vitest";
import { connected, WILL_GMCP, WILL_MSDP } from "../support/TestGame";

async function withProtocols() {
	const { game, player } = await connected();
	player.receive(WILL_GMCP, WILL_MSDP);
	return { game, player, variables: player.session.variables };
}

describe("variables", () => {
	it("merge partial updates, with the package in any letter case", async () => {
		const { player, variables } = await withProtocols();
		player.gmcp("char.status", { title: "the Bold", pet: { name: "Rex" } });
		player.gmcp("Char.Status", { level: 2 });
		expect(["CHAR.STATUS.title", "Char.Status.level", "Char.Status.pet.name", "Char.Status.nope"].map(name => variables.get(name)))
			.toEqual(["the Bold", 2, "Rex", undefined]);
		expect(variables.get("Char.Status")).toEqual({ title: "the Bold", pet: { name: "Rex" }, level: 2 });
		expect([...variables.all().keys()]).toEqual(["Char.Status.title", "Char.Status.pet", "Char.Status.level"]);
	});

	it.each(["group", "Char.Name"])("let a saved %s replace the package of that name", async name => {
		const { player, variables } = await withProtocols();
		player.gmcp(name, { leader: "Eve" });
		player.type(`#set ${name} mine`);
		expect(variables.get(name)).toBe("mine");
	});

	it("hold MSDP's text and the vitals' numbers", async () => {
		const { player, variables } = await withProtocols();
		player.msdp({ HEALTH: "20", HEALTH_MAX: "30" });
		expect(Object.fromEntries(variables.all())).toEqual({ HEALTH: "20", HEALTH_MAX: "30", hp: 20, maxhp: 30 });
	});

	it("share saved values between a profile's sessions, and never live ones", async () => {
		const { game, player, variables } = await withProtocols();
		const other = await game.open();
		other.type("#set hp saved");
		player.gmcp("Char.Vitals", { hp: 5 });
		expect([variables.get("hp"), other.session.variables.get("hp")]).toEqual([5, "saved"]);
		expect([...(await game.library.profileData("game")).variables.entries()]).toEqual([["hp", "saved"]]);
	});

	it("lose a name's live value when it is saved", async () => {
		const { game, player, variables } = await withProtocols();
		player.gmcp("Char.Vitals", { hp: 5, mana: 6 });
		player.type("#set Char.Vitals.hp 1");
		await game.client.saveVariable("game", "mana", 2);
		expect([variables.get("Char.Vitals.hp"), variables.get("mana")]).toEqual(["1", 2]);
	});

	it("treat __proto__ as an ordinary key", async () => {
		const { player, variables } = await withProtocols();
		player.gmcp("A.B", JSON.parse(`{"__proto__":{"x":1}}`));
		player.type("#set __proto__ y");
		expect(["A.B.__proto__.x", "A.B.x", "A.B.__proto__.constructor", "__proto__", "toString"].map(name => variables.get(name)))
			.toEqual([1, undefined, undefined, "y", undefined]);
	});

	it("stay bounded when a server invents names without end", async () => {
		const { variables } = await withProtocols();
		for (let index = 0; index < 30_000; index++) {
			variables.readGmcp({ name: `Made.Up${index}`, data: { a: 1 } });
			variables.readGmcp({ name: "One.Package", data: { [`field${index}`]: 1 } });
			variables.readValue(`VALUE${index}`, 1);
		}
		expect(variables.all().size).toBeLessThanOrEqual(50_000);
		expect(["Made.Up", "One.Package.field", "VALUE"].map(name => [variables.get(`${name}0`), variables.get(`${name}29999`)]))
			.toEqual([[undefined, { a: 1 }], [undefined, 1], [undefined, 1]]);
	});
});

describe("gauges", () => {
	it.each([
		[{ hp: 30, maxhp: 150 }, 20, "critical"],
		[{ hp: "75", maxhp: "150" }, 50, "warn"],
		[{ hp: 25, maxhp: 100 }, 25, "critical"],
		[{ hp: 200, maxhp: 150 }, 100, "normal"],
		[{ hp: -5, maxhp: 150 }, 0, "critical"],
		[{ hp: 5, maxhp: 0 }, null, "normal"],
		[{ hp: 5 }, null, "normal"]
	])("read %j as %s%%, %s", async (vitals, percent, level) => {
		const { player } = await withProtocols();
		expect(player.session.gauges.get().map(gauge => gauge.percent)).toEqual([null, null, null]);
		player.gmcp("Char.Vitals", vitals);
		expect(player.session.gauges.get()[0]).toMatchObject({ percent, level });
	});

	it("ask the server for their variables, and fill from values that came first", async () => {
		const { game, player } = await withProtocols();
		player.msdp({ OPPONENT_HEALTH: "3", OPPONENT_HEALTH_MAX: "4" });
		game.library.gauges.save({ ...game.library.gauges.items.get()[0], valueVar: "OPPONENT_HEALTH", maxVar: "OPPONENT_HEALTH_MAX" });
		expect(player.session.gauges.get()[0].percent).toBe(75);
		expect(player.server.frames.join()).toContain("OPPONENT_HEALTH_MAX");
	});
});
