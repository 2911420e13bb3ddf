import { ChatScreen } from "./ChatScreen";

export const CHAT_SCREENS = { Chat: ChatScreen };
