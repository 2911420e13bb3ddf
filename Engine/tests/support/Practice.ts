import { PRACTICE_PROFILE } from "../../src/practice/PracticeProfile";
import { TestGame } from "./TestGame";

/** A session in the practice world, with these plugins running. */
export async function practise(...pluginSources: string[]) {
	const game = new TestGame();
	pluginSources.forEach(source => game.addPlugin(source));
	const session = await game.client.openSession(PRACTICE_PROFILE);
	await game.wait(0);
	return {
		game,
		session,
		screen: () => session.output.get().map(line => line.content.text()),
		variable: (name: string) => new Map(session.liveVariables.get()).get(name),
		widget: (id: string) => session.widgets.get().find(placed => placed.widget.id === id)!.widget,
		async type(...commands: string[]) {
			for (const command of commands) {
				session.submit(command);
				await game.wait(0);
			}
		}
	};
}
