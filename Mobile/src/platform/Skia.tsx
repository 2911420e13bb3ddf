import { lazy, Suspense, type ComponentType, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { prepareSkia } from "./SkiaRuntime";

/**
 * A component that draws with Skia, loaded when it is first shown. Where it can't load or draw, the fallback takes its place.
 * Only the loaded module and its own imports may import Skia: in a browser, an earlier import fails.
 */
export function lazySkia<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>, Fallback: ComponentType<Props>): ComponentType<Props> {
	const Drawing: ComponentType<Props> = lazy(() => prepareSkia().then(load));

	return function SkiaDrawing(props: Props): ReactElement {
		return (
			<ErrorBoundary fallback={<Fallback {...props} />}>
				<Suspense fallback={null}>
					<Drawing {...props} />
				</Suspense>
			</ErrorBoundary>
		);
	};
}
