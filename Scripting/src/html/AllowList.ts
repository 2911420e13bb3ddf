const COMMON = ["class", "id", "style", "title", "dir", "lang", "hidden", "align", "role", "aria-label", "aria-hidden"];
const TABLE_PART = ["width", "height", "valign", "bgcolor", "span", "colspan", "rowspan", "scope", "nowrap"];

const TAGS_BY_ATTRIBUTES: readonly (readonly [tags: string, attributes: readonly string[]])[] = [
	["abbr address article aside b bdi bdo big blockquote br button caption center cite code dd del dfn div dl dt em fieldset figcaption figure", []],
	["footer h1 h2 h3 h4 h5 h6 header hr i ins kbd label legend main mark nav p pre q rp rt ruby s samp section small span strike strong", []],
	["sub summary sup time tt u ul var wbr", []],
	["col colgroup tbody td tfoot th thead tr", TABLE_PART],
	["table", [...TABLE_PART, "border", "cellpadding", "cellspacing"]],
	["ol li", ["start", "type", "reversed", "value"]],
	["meter progress", ["value", "min", "max", "low", "high", "optimum"]],
	["a", ["href"]],
	["details", ["open"]],
	["font", ["color", "size", "face"]],
	["img", ["src", "alt", "width", "height"]]
];

/** The elements that a widget may hold, each with its attributes. */
export const ALLOWED_TAGS: ReadonlyMap<string, string[]> = new Map(
	TAGS_BY_ATTRIBUTES.flatMap(([tags, attributes]) => tags.split(" ").map(tag => [tag, [...COMMON, ...attributes]] as const))
);

/** Elements that are dropped with their content, because it is not readable text. Any other unknown element is dropped, but its content stays. */
export const TAGS_DROPPED_WHOLE: ReadonlySet<string> = new Set(["script", "template", "title", "iframe", "noembed", "noframes", "svg", "math", "select"]);

/** The outer tags of a full HTML document, which are dropped without a warning. */
export const DOCUMENT_TAGS: ReadonlySet<string> = new Set(["html", "head", "body", "meta", "title"]);

export const BLOCK_TAGS: ReadonlySet<string> = new Set([
	"address", "article", "aside", "blockquote", "caption", "center", "dd", "details", "div", "dl", "dt", "fieldset", "figcaption", "figure",
	"footer", "h1", "h2", "h3", "h4", "h5", "h6", "header", "hr", "legend", "li", "main", "nav", "ol", "p", "pre", "section", "summary", "table", "ul"
]);

export const VOID_TAGS: ReadonlySet<string> = new Set(["br", "col", "hr", "img", "wbr"]);
