// How a game's lines are laid out, read and searched.
export { type Block, blocksOf, type LayoutMode, MAX_JOINED_LENGTH, type Stretch } from "../layout/Blocks";
export { isPainted, type LaidLine, layLine, type ShownLine } from "../layout/Layout";
export { type Match, MAX_MATCHES, search } from "../layout/Search";
export { findWebAddresses } from "../layout/WebAddresses";
export { wordAt } from "../layout/Words";
