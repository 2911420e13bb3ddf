import type { GameFacts } from "@mud-client/protocol/dialect/Dialect";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";

/** Takes a server's GMCP and MSDP messages. Each method returns a delay while a plugin has yet to finish with the message. */
export interface MessageReader {
	readGmcp(message: GameMessage, facts: GameFacts): Delay | null;
	readMsdp(values: ReadonlyMap<string, Json>, facts: GameFacts): Delay | null;
	publish(message: GameMessage): Delay | null;
}
