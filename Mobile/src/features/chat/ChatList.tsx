import type { ChatMessage } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useMemo, useState } from "react";
import { TextFrame } from "@/components/gameText/TextFrame";
import { useTextMetrics } from "@/components/gameText/UseTextMetrics";
import { FollowList } from "@/components/list/FollowList";
import type { ListRow, RowMaker } from "@/components/list/Rows";
import { useTextSettings } from "@/hooks/UseTextSettings";
import { ChatRow, chatTextWidth, LEAST_CHAT_ROW_HEIGHT } from "./ChatRow";

export function ChatList({ messages }: { messages: readonly ChatMessage[] }): ReactNode {
	const { fontSize, mode } = useTextSettings();
	const [width, setWidth] = useState<number | null>(null);
	const { metrics, ruler } = useTextMetrics(fontSize, width);
	const maker = useMemo<RowMaker<ChatMessage, ListRow & { message: ChatMessage }>>(() => ({
		rowsOf: (items, { from, to }) => items.slice(from, to).map(message => ({ id: message.id, key: String(message.id), message })),
		leastHeight: () => LEAST_CHAT_ROW_HEIGHT,
		render: ({ message }) => <ChatRow message={message} metrics={metrics} mode={mode} />
	}), [metrics, mode]);
	return (
		<TextFrame>
			{ruler}
			<FollowList label={t("chat:messages")} items={messages} maker={maker} fromTop onRowWidth={listWidth => listWidth > 0 && setWidth(chatTextWidth(listWidth))} />
		</TextFrame>
	);
}
