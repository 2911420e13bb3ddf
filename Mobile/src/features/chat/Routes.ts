export type ChatRoutes = { Chat: { sessionId: string } };
