import { expect, it } from "vitest";
import { hitTest } from "@mud-client/scripting/widgets/HitTest";
import { practise } from "../support/Practice";
import { sourceOf } from "./support/WithExample";

it("shows the rooms around the player, and walks to one that is tapped", async () => {
	const { game, type, widget } = await practise(sourceOf("Mini-map"));
	await type("n", "n");
	const size = { width: 150, height: 150 };
	widget("map").resize(size);
	await game.wait(0);
	expect(widget("map").content().label).toBe("Clover Meadow, with 2 rooms nearby");

	const point = { x: 75, y: 145 };
	widget("map").tap({ ...point, id: hitTest(widget("map").content().shapes, size, point, () => false) });
	await game.wait(1);
	expect(widget("map").content().label).toBe("Village Square, with 2 rooms nearby");
});
