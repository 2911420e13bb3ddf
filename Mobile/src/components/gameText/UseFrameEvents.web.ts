import { wordAt } from "@mud-client/engine/layout";
import { type Ref, useEffect, useState } from "react";
import type { TextActions } from "./TextActions";

const ROW = "div[dir=auto]";

/** Puts back the line breaks that were joined for the screen. */
function copyOwnLines(event: ClipboardEvent): void {
	const selection = document.getSelection();
	const copied = selection?.rangeCount ? selection.getRangeAt(0).cloneContents() : null;
	const breaks = copied?.querySelectorAll<HTMLElement>("[data-break]") ?? [];
	if (copied && breaks.length > 0) {
		breaks.forEach(space => space.replaceChildren(space.dataset.break!));
		copied.querySelectorAll(ROW).forEach(row => row.append("\n"));
		event.clipboardData?.setData("text/plain", copied.textContent.replace(/\n$/, ""));
		event.preventDefault();
	}
}

function wordUnder({ target, clientX, clientY }: MouseEvent): string | null {
	const row = target instanceof Element && !target.closest("[role=link], button") ? target.closest(ROW) : null;
	const texts = row && document.createTreeWalker(row, NodeFilter.SHOW_TEXT);
	const character = document.createRange();
	let index = 0;
	for (let node = texts?.nextNode(); node; node = texts?.nextNode()) {
		for (let offset = 0; offset < node.nodeValue!.length; offset++, index++) {
			character.setStart(node, offset);
			character.setEnd(node, offset + 1);
			const { left, right, top, bottom } = character.getBoundingClientRect();
			if (clientX >= left && clientX <= right && clientY >= top - 1 && clientY <= bottom + 1) {
				return wordAt(row!.textContent, index);
			}
		}
	}
	return null;
}

/** Props for the view around some rows. One listener serves them all, so a row costs nothing more for being tappable. */
export function useFrameEvents({ onWordTap }: TextActions): { ref: Ref<HTMLElement> } {
	const [frame, setFrame] = useState<HTMLElement | null>(null);
	useEffect(() => {
		function onClick(event: MouseEvent): void {
			const word = onWordTap && document.getSelection()?.type !== "Range" ? wordUnder(event) : null;
			if (word !== null) {
				onWordTap?.(word);
			}
		}
		frame?.addEventListener("click", onClick);
		frame?.addEventListener("copy", copyOwnLines);
		return () => {
			frame?.removeEventListener("click", onClick);
			frame?.removeEventListener("copy", copyOwnLines);
		};
	}, [frame, onWordTap]);
	return { ref: setFrame };
}
