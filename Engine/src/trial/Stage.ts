import { t } from "@mud-client/locales";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import type { Link } from "@mud-client/protocol/types/Span";
import { encodeText } from "@mud-client/protocol/utils/TextCodec";
import type { WidgetGesture } from "@mud-client/scripting/types/PluginFailure";
import { unmeasuredSize } from "@mud-client/scripting/widgets/WidgetModel";
import { ScriptedTransport } from "../connection/ScriptedTransport";
import type { Session } from "../session/Session";
import type { Line } from "../types/Session";
import type { FeedStep } from "./Feed";
import { performGesture } from "./Gestures";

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

	/** Lays out and reads each widget as a screen would, because warnings about dropped content only reach the console when the content is read. */
	layOutWidgets(session: Session): void {
		session.widgets.get().forEach(({ widget }) => {
			widget.resize(unmeasuredSize(widget));
			widget.content();
		});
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
			case "hold":
			case "swipe":
				return this.touch(session, step);
			case "link":
				return this.tapLink(session, step.text);
			case "event":
				return session.raiseEvent(step.message);
			case "disconnect":
				return this.transport?.drop();
			case "connect":
				session.connect();
				return await this.greet(session);
			case "wait":
			case "setting":
			case "var":
			case "map":
			case "character":
				return undefined;
		}
	}

	/** Taps the newest link whose words include the text. */
	private tapLink(session: Session, text: string): void {
		const linkIn = ({ content }: Line): Link | null | undefined => content.spans().find(span => span.link && "command" in span.link && span.text.includes(text))?.link;
		const line = session.output.get().findLast(linkIn);
		const link = line && linkIn(line);
		if (link && "command" in link) {
			session.sendLink(link.command);
		}
		else {
			session.notice(t("status:trial.noLink", { text }));
		}
	}

	private touch(session: Session, gesture: WidgetGesture): void {
		if (!performGesture(session.widgets.get().map(placed => placed.widget), gesture)) {
			session.notice(t("status:trial.noWidget", { id: gesture.widgetId }));
		}
	}
}
