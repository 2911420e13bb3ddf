import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ChatReport, GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { RunningPlugin } from "../../src/plugin/RunningPlugin";
import { readSettings, settingValues } from "../../src/settings/Settings";
import type { PluginFailure } from "../../src/types/PluginFailure";
import type { LineSource, LineWatcher, PluginHost, VariableScope } from "../../src/types/PluginHost";
import type { ScriptWorker } from "../../src/types/ScriptScheduler";
import type { Widget } from "../../src/types/Widget";
import { FakeLine, START_TIME } from "./FakeLine";

function add<Item>(set: Set<Item>, item: Item) {
	set.add(item);
	return () => void set.delete(item);
}

function* found<Result>(result: Result) {
	yield 0;
	return result;
}

function covers(watched: string, sent: string) {
	return watched === "*" ? !sent.startsWith("$") : `${sent.toLowerCase()}.`.startsWith(`${watched.toLowerCase()}.`);
}

/** Records what a plugin does, and plays events to it. */
export class FakeHost implements PluginHost {
	time = START_TIME;

	/** Tests may have it pause at every checkpoint. It still finishes each job before it returns. */
	timeIsUp = () => false;
	readonly scheduler = {
		wake: (worker: ScriptWorker) => {
			while (worker.work(this.timeIsUp)) {
				this.pauses++;
			}
		},
		soon: (task: () => void) => task()
	};

	pauses = 0;
	connected = true;
	variablesAreFull = false;
	readonly sent: unknown[] = [];
	readonly echoed: StyledText[] = [];
	readonly chat: ChatReport[] = [];
	readonly printed: string[] = [];
	readonly failures: PluginFailure[] = [];
	readonly variables = new Map<string, Json | undefined>();
	readonly widgets = new Map<string, Widget>();
	readonly lineWatchers = new Set<LineWatcher>();
	readonly messageWatchers = new Set<{ name: string; handler(message: GameMessage): void }>();
	readonly timers = new Set<{ due: number; interval: number; repeating: boolean; tick(): void }>();
	readonly reports: unknown[] = [];
	readonly alerts: string[] = [];
	readonly map = { isLoading: () => false, room: () => undefined, find: () => found([]), near: () => [], route: () => found(null), walk: () => found("no way") };
	input = "";
	widgetChanges = 0;
	private source = "";
	private readonly last = new Map<string, GameMessage>();
	private serverEvents = 0;

	get registered() {
		return this.widgets.size + this.lineWatchers.size + this.messageWatchers.size + this.timers.size;
	}

	get failure() {
		return this.failures[0];
	}

	run(source: string) {
		this.source = source;
		const plugin = new RunningPlugin(source, this);
		plugin.start();
		return plugin;
	}

	line(ansi: string, source: LineSource = "server", prompt = false) {
		const event = new FakeLine(ansi, source, prompt, this.now());
		this.serverEvents += source === "server" ? 1 : 0;
		for (const watcher of [...this.lineWatchers]) {
			if (watcher.source === source && (watcher.literals.length === 0 || watcher.literals.some(literal => event.text.includes(literal)))) {
				watcher.offer(event);
			}
		}
		return event;
	}

	message(name: string, data?: Json) {
		const message = { name, data };
		this.serverEvents++;
		this.last.set(name, message);
		[...this.messageWatchers].filter(watcher => covers(watcher.name, name)).forEach(watcher => watcher.handler(message));
	}

	wait(seconds: number) {
		const end = this.time + seconds * 1000;
		for (let timer = this.nextTimer(end); timer; timer = this.nextTimer(end)) {
			this.time = Math.max(this.time, timer.due);
			timer.due = this.time + timer.interval;
			if (!timer.repeating) {
				this.timers.delete(timer);
			}
			timer.tick();
		}
		this.time = Math.max(this.time, end);
	}

	content(id: string) {
		return this.widgets.get(id)?.content();
	}

	now() {
		return milliseconds(this.time);
	}

	session() {
		return { name: "Test", host: "localhost", port: 4000, character: null, connected: this.connected };
	}

	settings() {
		const { settings, fault } = readSettings(this.source);
		return { values: settingValues(settings), fault };
	}

	sentCommandCount() {
		return this.sent.length;
	}

	reportVitals(vitals: unknown) {
		this.reports.push(vitals);
	}

	reportRoom(room: unknown) {
		this.reports.push(room);
	}

	reportEvent(message: GameMessage) {
		this.reports.push(message);
	}

	fillInput(text: string) {
		this.input = text;
	}

	notify(text: string) {
		this.alerts.push(text);
	}

	serverEventCount() {
		return this.serverEvents;
	}

	sendCommand(text: string, { expand, limit }: { expand: boolean; limit: number }) {
		if (!this.connected) {
			return { count: 0, refusal: "not connected" };
		}
		const commands = expand ? text.split(";") : [text];
		this.sent.push(...commands.length > limit ? [] : commands);
		return { count: commands.length, refusal: null };
	}

	sendGmcp(gmcp: string, body: string | null) {
		return this.sendMessage({ gmcp, body });
	}

	sendMsdp(msdp: string, value: Json | undefined) {
		return this.sendMessage({ msdp, value });
	}

	echo(line: StyledText) {
		this.echoed.push(line);
	}

	postChat(message: ChatReport) {
		this.chat.push(message);
	}

	print(text: string) {
		this.printed.push(text);
	}

	getVariable(name: string, scope: VariableScope) {
		return this.variables.get(`${scope}:${name}`);
	}

	setVariable(name: string, value: Json | undefined, scope: VariableScope) {
		if (!this.variablesAreFull) {
			this.variables.set(`${scope}:${name}`, value);
		}
		return !this.variablesAreFull;
	}

	compileRegex(source: string) {
		try {
			const regex = new RegExp(source);
			const match = (text: string) => {
				const found = regex.exec(text);
				return found && { start: found.index, end: found.index + found[0].length, captures: found.slice(1).map(capture => capture ?? "") };
			};
			return { literals: [], match, steps: (length: number) => length };
		}
		catch {
			return "invalid regex";
		}
	}

	watchLines(watcher: LineWatcher) {
		return add(this.lineWatchers, watcher);
	}

	watchMessages(name: string, handler: (message: GameMessage) => void) {
		return add(this.messageWatchers, { name, handler });
	}

	lastMessages(name: string) {
		return [...this.last.values()].filter(message => covers(name, message.name));
	}

	startTimer(seconds: number, repeating: boolean, tick: () => void) {
		return add(this.timers, { due: this.time + seconds * 1000, interval: seconds * 1000, repeating, tick });
	}

	widgetChanged(widget: Widget) {
		this.widgetChanges++;
		this.widgets.set(widget.id, widget);
	}

	widgetRemoved(widget: Widget) {
		this.widgets.delete(widget.id);
	}

	busyChanged() {}

	failed(failure: PluginFailure) {
		this.failures.push(failure);
	}

	private sendMessage(message: unknown) {
		if (this.connected) {
			this.sent.push(message);
		}
		return this.connected ? null : "not connected";
	}

	private nextTimer(end: number) {
		return [...this.timers].filter(timer => timer.due <= end).sort((a, b) => a.due - b.due)[0];
	}
}

/** Starts a plugin on a host of its own. */
export function start(source: string) {
	const host = new FakeHost();
	host.run(source);
	return host;
}

/** The message of the error that loading this source ends in. */
export function errorOf(source: string) {
	return start(source).failure?.message;
}

/** Lua that takes about this many steps. */
export const burn = (steps: number) => `for _ = 1, ${steps} do end`;
