import { ChatScreen } from "./ChatScreen";

export type ChatRoutes = { Chat: { sessionId: string } };

export const CHAT_SCREENS = { Chat: ChatScreen };
