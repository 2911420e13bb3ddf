export function GaugeStrip(_props: { session: unknown }): null {
	return null;
}
