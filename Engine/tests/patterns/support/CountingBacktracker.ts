/** Searches as a plain backtracking engine does, but never stops at a match, and counts its steps. Stops counting past `limit`. */
export function countBacktrackingSteps(root, text, limit) {
	let steps = 0;

	function run(node, at, then) {
		if (steps > limit) {
			return;
		}
		switch (node.kind) {
			case "text": {
				const differs = node.text.split("").findIndex((character, index) => character !== text[at + index]);
				steps += differs < 0 ? node.text.length : differs + 1;
				return differs < 0 && then(at + node.text.length);
			}
			case "set":
				steps++;
				return node.set.some(([first, last]) => text.charCodeAt(at) >= first && text.charCodeAt(at) <= last) && then(at + 1);
			case "assertion":
				steps++;
				return { "^": at === 0, "$": at === text.length }[node.symbol] !== false && then(at);
			case "sequence":
				return node.items.reduceRight((rest, item) => from => run(item, from, rest), then)(at);
			case "choice":
				return node.options.forEach(option => run(option, at, then));
			case "capture":
				return run(node.body, at, then);
			case "repeat":
				return repeat(node, 0, at, then);
		}
	}

	function repeat(node, rounds, at, then) {
		if (rounds < node.max) {
			run(node.body, at, end => (end > at || rounds < node.min) && repeat(node, rounds + 1, end, then));
		}
		return rounds >= node.min && then(at);
	}

	for (let start = 0; start <= text.length; start++) {
		run(root, start, () => steps++);
	}
	return steps;
}
