import { expect, it } from "vitest";
import { ENGINES, HermesProgram } from "@mud-client/scripting/tests/support/HermesProgram";

const KINDS = {
	"ПАРОЛЬ: ": "password",
	"Contrasen\u0303a: ": "password",
	"ŞİFRE: ": "password",
	"ΚΩΔΙΚΟΣ: ": "password",
	"请输入密码：": "password",
	"By what name do you wish to be known? ": "name",
	"Do you want ANSI? (Y/n) ": "yesOrNo",
	"1) Play  2) Change password  0) Leave > ": "menu",
	"[Hit Return to continue] ": "pause",
	"<20hp 100m> ": "status"
};

it("reads prompts on Hermes, whose letter cases are its own", async () => {
	const program = await HermesProgram.bundle(new URL("./Cues.ts", import.meta.url));
	expect(await program.call(ENGINES.at(-1), "kindsOf", Object.keys(KINDS))).toEqual(Object.values(KINDS));
});
