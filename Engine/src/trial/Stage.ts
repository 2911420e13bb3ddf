import { t } from "@mud-client/locales";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import { encodeText } from "@mud-client/protocol/utils/TextCodec";
import type { Widget } from "@mud-client/scripting/types/Widget";
import { resolveShape } from "@mud-client/scripting/widgets/Geometry";
import { DEFAULT_WIDTH } from "@mud-client/scripting/widgets/WidgetModel";
import type { Session } from "../session/Session";
import type { FeedStep } from "./Feed";
import { ScriptedTransport } from "./ScriptedTransport";

/** Where a finger would land on this shape, or else the widget's middle. */
function tapPoint(widget: Widget, targetId: string | null): { x: number; y: number } {
	const content = widget.content();
	const size = { width: DEFAULT_WIDTH, height: widget.height };
	const target = content.kind === "canvas" ? content.shapes.findLast(shape => shape.id === targetId) : undefined;
	const shape = target && resolveShape(target, size);
	if (shape?.shape === "rect") {
		return { x: shape.x + shape.w / 2, y: shape.y + shape.h / 2 };
	}
	return shape && "x" in shape ? { x: shape.x, y: shape.y } : { x: size.width / 2, y: size.height / 2 };
}

/** Plays the parts of the server, the player and the screen in a trial. */
export class Stage {
	private transport: ScriptedTransport | null = null;

	openTransport(): ScriptedTransport {
		this.transport = new ScriptedTransport();
		return this.transport;
	}

	/** Resolves once the session, which has begun to connect, is connected. */
	async greet(session: Session): Promise<void> {
		if (session.status.get().state !== "connected") {
			await new Promise<void>(resolve => {
				const cancel = session.events.on(event => {
					if (event.type === "state" && event.state === "connected") {
						cancel();
						resolve();
					}
				});
			});
		}
		this.transport?.deliver(commandFrame(COMMAND.WILL, OPTION.GMCP));
	}

	layOutWidgets(session: Session): void {
		session.widgets.get().forEach(({ widget }) => widget.resize({ width: DEFAULT_WIDTH, height: widget.height }));
	}

	async perform(step: FeedStep, session: Session): Promise<void> {
		switch (step.kind) {
			case "line":
				return this.transport?.deliver(encodeText(`${step.text}\r\n`, "utf-8"));
			case "prompt":
				this.transport?.deliver(encodeText(step.text, "utf-8"));
				return this.transport?.deliver(commandFrame(COMMAND.GA));
			case "gmcp":
				return this.transport?.deliver(gmcpFrame(step.name, step.body));
			case "input":
				return session.submit(step.text);
			case "tap":
				return this.tap(session, step.widgetId, step.targetId);
			case "disconnect":
				return this.transport?.drop();
			case "connect":
				session.connect();
				return await this.greet(session);
			case "wait":
				return undefined;
		}
	}

	private tap(session: Session, widgetId: string, id: string | null): void {
		const widget = session.widgets.get().find(placed => placed.widget.id === widgetId)?.widget;
		if (widget) {
			widget.tap({ id, ...tapPoint(widget, id) });
		}
		else {
			session.notice(t("status:trial.noWidget", { id: widgetId }));
		}
	}
}
