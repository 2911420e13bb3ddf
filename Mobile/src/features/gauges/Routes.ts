export type GaugesRoutes = {
	Gauges: { sessionId: string };
	GaugeEditor: { profileId: string; id?: string };
};
