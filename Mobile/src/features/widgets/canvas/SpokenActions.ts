import { t } from "@mud-client/locales";
import { type Shape, SWIPE_DIRECTIONS, type Tap, type Widget } from "@mud-client/scripting/types/Widget";

const MAX_SPOKEN_SHAPES = 20;

interface SpokenAction {
	readonly name: string;
	readonly label: string;
	run(): void;
}

const tapOn = (id: string | null): Tap => ({ id, x: 0, y: 0 });
const action = (label: string, run: () => void): SpokenAction => ({ name: label, label, run });

/** A screen reader can't aim at a shape or swipe across one, so it is offered each gesture by name. */
export function spokenActions(widget: Widget, shapes: readonly Shape[]): SpokenAction[] {
	const ids = [...new Set(shapes.flatMap(shape => shape.id ?? []))].slice(0, MAX_SPOKEN_SHAPES);
	const held = ids.length > 0 ? ids : [null];
	return [
		...widget.tappable ? ids.map(id => action(id, () => widget.tap(tapOn(id)))) : [],
		...widget.holdable ? held.map(id => action(t("widgets:hold", { target: id ?? widget.title }), () => widget.hold(tapOn(id)))) : [],
		...widget.swipeable ? SWIPE_DIRECTIONS.map(direction => action(t(`widgets:swipe.${direction}`), () => widget.swipe(tapOn(null), direction))) : []
	];
}
