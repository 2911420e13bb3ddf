export type MapRoutes = { Map: { sessionId: string } };
