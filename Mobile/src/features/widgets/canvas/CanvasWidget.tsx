import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { lazySkia } from "@/platform/Skia";
import { WidgetNotice } from "../WidgetNotice";
import type { CanvasProps } from "./CanvasProps";

/** If the canvas can't be drawn, its screen reader label is shown instead. */
function Undrawn({ placed: { widget }, label }: CanvasProps): ReactNode {
	return <WidgetNotice message={label ?? t("widgets:failed", { title: widget.title })} />;
}

export const CanvasWidget = lazySkia(() => import("./SkiaCanvas"), Undrawn);
