import { AlphaType, ColorType, Skia, type SkSurface } from "@shopify/react-native-skia";
import { onNextFrame } from "@/utils/Frames";
import type { SurfaceProps } from "./SurfaceProps";

type Paint = SurfaceProps["paint"];

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** How long painting may hold the page. A picture that needs longer is finished over the next frames. */
const SLICE_MS = 8;

/** Rasters with a picture under way, in the order of their turns. They share one slice a frame. */
const unfinished = new Set<Raster>();

function giveTurn(): void {
	const [next] = unfinished;
	next?.work();
	if (unfinished.size > 0) {
		onNextFrame(giveTurn);
	}
}

/** Paints pictures into memory, and shows only whole ones. Of those that arrive meanwhile, it paints the last. */
export class Raster {
	private readonly surface: SkSurface;
	private steps: ReturnType<Paint> | null = null;
	private waiting: Paint | null = null;

	constructor(private readonly element: HTMLCanvasElement, scale: number, private readonly onError: (error: unknown) => void) {
		this.surface = Skia.Surface.Make(element.width, element.height)!;
		this.surface.getCanvas().scale(scale, scale);
	}

	show(paint: Paint): void {
		this.waiting = paint;
		if (!unfinished.has(this)) {
			this.work();
		}
	}

	work(): void {
		unfinished.delete(this);
		try {
			this.paintSlice();
		}
		catch (error) {
			this.onError(error);
			return;
		}
		if (this.steps ?? this.waiting) {
			unfinished.add(this);
			onNextFrame(giveTurn);
		}
	}

	dispose(): void {
		unfinished.delete(this);
		this.steps?.return();
		this.surface.dispose();
	}

	private paintSlice(): void {
		this.steps ??= this.begin();
		const deadline = performance.now() + SLICE_MS;
		while (!this.steps.next().done) {
			if (performance.now() > deadline) {
				return;
			}
		}
		this.steps = null;
		this.present();
	}

	private begin(): ReturnType<Paint> {
		const canvas = this.surface.getCanvas();
		canvas.clear(TRANSPARENT);
		const steps = this.waiting!(canvas);
		this.waiting = null;
		return steps;
	}

	private present(): void {
		const { width, height } = this.element;
		const pixels = this.surface.getCanvas().readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
		this.element.getContext("2d")!.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), width), 0, 0);
	}
}
