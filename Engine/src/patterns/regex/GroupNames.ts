import { type AST, visitRegExpAST } from "@eslint-community/regexpp";
import type { RegexTree } from "./RegexTree";

/** Rewrites named groups and their backreferences as numbered ones, because not every Hermes version has named groups. */
export function separateNames(pattern: AST.Pattern): Pick<RegexTree, "groupNames" | "unnamedSource"> {
	const groupNames: [string, number][] = [];
	const named: (AST.CapturingGroup | AST.Backreference)[] = [];
	let index = 0;
	visitRegExpAST(pattern, {
		onCapturingGroupEnter(group) {
			if (group.name !== null) {
				groupNames.push([group.name, index]);
				named.push(group);
			}
			index++;
		},
		onBackreferenceEnter: reference => void (typeof reference.ref === "string" && named.push(reference))
	});

	const indexes = new Map<unknown, number>(groupNames);
	let unnamedSource = "";
	let copied = 0;
	for (const node of named) {
		const isGroup = node.type === "CapturingGroup";
		unnamedSource += pattern.raw.slice(copied, node.start) + (isGroup ? "(" : `(?:\\${indexes.get(node.ref)! + 1})`);
		copied = pattern.raw.indexOf(">", node.start) + 1;
	}
	return { groupNames, unnamedSource: unnamedSource + pattern.raw.slice(copied) };
}
