import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import { Skia, type SkSurface } from "@shopify/react-native-skia";
import { onNextFrame } from "@/utils/Frames";
import { takeTurn } from "@/utils/Turns";
import type { SurfaceProps } from "./SurfaceProps";

type Paint = SurfaceProps["paint"];

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** The longest that painting may block the app. A slower picture is finished over the following frames. */
const SLICE = milliseconds(8);

/** New pictures start painting at once, until painting has used this much of the current frame. */
const FRAME_SHARE = milliseconds(20);

/** Filling, clearing and copying a surface can't be paused, so a larger surface is painted at a lower resolution. */
const MAX_PIXELS = 1_500_000;

const TURN_OWNER = "rasters";

let spentThisFrame = 0;

function beginFrame(): void {
	spentThisFrame = 0;
}

export interface PixelSize extends WidgetSize {
	readonly scale: number;
}

export function pixelSizeOf({ width, height }: WidgetSize, screenScale: number): PixelSize {
	const scale = Math.min(screenScale, Math.sqrt(MAX_PIXELS / (width * height)));
	return { width: Math.ceil(width * scale), height: Math.ceil(height * scale), scale };
}

/** Paints pictures off screen, and presents only finished ones. If several arrive during a paint, only the last is painted next. */
export class Raster {
	private readonly surface: SkSurface;

	private steps: ReturnType<Paint> | null = null;

	private waiting: Paint | null = null;

	private cancelTurn: Cancel | null = null;

	constructor(
		{ width, height, scale }: PixelSize,
		private readonly present: (surface: SkSurface) => void,
		private readonly onError: (error: unknown) => void
	) {
		this.surface = Skia.Surface.Make(width, height)!;
		this.surface.getCanvas().scale(scale, scale);
	}

	show(paint: Paint): void {
		this.waiting = paint;
		if (this.cancelTurn === null && spentThisFrame < FRAME_SHARE) {
			this.work();
		}
		else {
			this.askForTurn();
		}
	}

	dispose(): void {
		this.cancelTurn?.();
		this.steps?.return();
		this.surface.dispose();
	}

	private askForTurn(): void {
		this.cancelTurn ??= takeTurn(TURN_OWNER, (): Milliseconds => {
			this.cancelTurn = null;
			this.work();
			return milliseconds(0);
		});
	}

	private work(): void {
		const start = performance.now();
		try {
			this.paintUntil(start + SLICE);
		}
		catch (error) {
			this.onError(error);
			return;
		}
		spentThisFrame += performance.now() - start;
		onNextFrame(beginFrame);
		if (this.steps ?? this.waiting) {
			this.askForTurn();
		}
	}

	private paintUntil(deadline: number): void {
		this.steps ??= this.begin();
		while (!this.steps.next().done) {
			if (performance.now() > deadline) {
				return;
			}
		}
		this.steps = null;
		this.present(this.surface);
	}

	private begin(): ReturnType<Paint> {
		const canvas = this.surface.getCanvas();
		canvas.clear(TRANSPARENT);
		const steps = this.waiting!(canvas);
		this.waiting = null;
		return steps;
	}
}
