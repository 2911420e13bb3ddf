/** Why a regex is not accepted, in words for the player. */
export class RegexRefusal extends Error {}
