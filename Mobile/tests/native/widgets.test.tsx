import { afterEach, beforeAll, describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { aPlugin } from "@mud-client/engine/tests/support/SampleRecords";
import { guardDrawing } from "@/features/widgets/DrawingGuard";
import { retryEngine } from "@/features/widgets/html/WebEngine";
import { phone } from "./support/FakePhone";
import { addProfile, connect, play, press } from "./support/Harness";
import { loadCanvasKit } from "./support/WebSkia";

jest.mock("@shopify/react-native-skia", () => require("./support/WebSkia").webSkia());

const SHEET = `
local w = widget{ id = "w", kind = "html", title = "Sheet", onTap = function(tap) send(tap.id) end }
local function show(hp) w:setHtml('<p>Health {{hp}}</p><a href="action:cast heal">Heal</a>', { hp = hp }) end
show(1)
onLine("^hp (%d+)", function(_, line) show(line.captures[1]) end)`;

const BAR = `
local w = widget{ id = "w", kind = "canvas", height = 40, onTap = function(tap) send(tap.id) end }
w:draw({ { shape = "rect", id = "bar", x = 0, y = 0, w = "50%", h = "100%", fill = "red" }, { shape = "text", x = 0, y = 30, text = "HP" } }, { label = "Half" })`;

const layOut = (testId, width, height) => act(async () => fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } }));
const webViews = () => screen.UNSAFE_queryAllByType("WebView");
const bodyOf = webView => /<p>(.*?)<\/p>/.exec(webView.props.source.html)[1];
const seenBodies = () => screen.queryAllByLabelText("Sheet").filter(element => element.type === "WebView").map(bodyOf);
const emit = (webView, event, nativeEvent = {}) => act(async () => webView.props[event]({ nativeEvent }));
const sent = socket => Buffer.from(socket.received()).toString();

async function show(source) {
	const session = await play();
	await act(async () => session.client.plugins.save(aPlugin({ source })));
	await layOut("docks", 390, 600);
	await screen.findByTestId("widget-w");
	await layOut("widget-w", 390, 40);
	await waitFor(() => expect(screen.getByTestId("widget-w")).not.toBeEmptyElement());
	return session;
}

beforeAll(loadCanvasKit);

afterEach(async () => {
	jest.restoreAllMocks();
	await act(async () => retryEngine());
});

describe("a canvas", () => {
	it("records a picture, and takes taps from a finger and from a screen reader", async () => {
		const { socket } = await show(BAR);
		const picture = await screen.findByLabelText("Half");
		const { AlphaType, ColorType, Skia } = require("@shopify/react-native-skia");
		await waitFor(() => {
			const canvas = Skia.Surface.Make(390, 40).getCanvas();
			canvas.drawPicture(screen.UNSAFE_getByType("SkiaPictureView").props.picture);
			const pixelAt = x => [...canvas.readPixels(x, 5, { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })];
			expect([pixelAt(190), pixelAt(200)]).toEqual([[255, 0, 0, 255], [0, 0, 0, 0]]);
		});

		const currentTarget = { measure: report => report(0, 0, 390, 40, 0, 100) };
		await act(async () => fireEvent.press(picture, { currentTarget, nativeEvent: { pageX: 50, pageY: 120 } }));
		await act(async () => fireEvent(picture, "accessibilityAction", { nativeEvent: { actionName: "bar" } }));
		expect(sent(socket)).toBe("bar\r\nbar\r\n");
	});

	it("takes a hold and a swipe", async () => {
		const { socket } = await show(`
			widget{ id = "w", kind = "canvas", onHold = function(tap) send("hold " .. tap.id) end, onSwipe = function(tap, way) send(way .. " " .. tap.id) end }
				:draw({ { shape = "rect", id = "bar", w = 99, h = 40 } }, { label = "Pad" })`);
		await screen.findByLabelText("Pad");
		const start = { x: 9, y: 9, absoluteX: 9, absoluteY: 109 };
		await act(async () => fireGestureHandler(getByGestureTestId("hold-w"), [start, start, start]));
		await act(async () => fireGestureHandler(getByGestureTestId("swipe-w"), [{ ...start, state: State.BEGAN }, { absoluteX: 9, absoluteY: 50, state: State.END }]));
		await waitFor(() => expect(sent(socket)).toBe("hold bar\r\nup bar\r\n"));
	});

	it("takes nothing else down when it can't be drawn", async () => {
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		jest.spyOn(require("@shopify/react-native-skia").Skia, "PictureRecorder").mockImplementation(() => {
			throw new Error("out of memory");
		});
		const { socket } = await show(BAR);
		expect(await screen.findByText("Half")).toBeTruthy();
		await act(async () => socket.send("Still playing.\r\n"));
		expect(await screen.findByText("Still playing.")).toBeTruthy();
	});
});

describe("a widget that is being drawn", () => {
	const mark = () => phone.files.get("file:///cache/drawing")?.toString();

	it("is marked until its frame is out, or the app leaves the foreground", async () => {
		const { socket } = await show('local w = widget{ id = "w", kind = "canvas" } onLine(function() w:draw{ { shape = "circle", r = 9 } } end)');
		await waitFor(() => expect(mark()).toBe(""));
		const { Skia } = require("@shopify/react-native-skia");
		const { Color } = Skia;
		const marks = [];
		jest.spyOn(Skia, "Color").mockImplementation(colour => {
			marks.push(mark());
			phone.appStateListeners.forEach(listener => listener("background"));
			marks.push(mark());
			return Color(colour);
		});
		await act(async () => socket.send("draw\r\n"));
		await waitFor(() => expect(marks).toEqual([`${aPlugin().id}\nw`, ""]));
	});

	it("has its plugin switched off when the next start finds the mark", async () => {
		const { client } = await play();
		await act(async () => client.plugins.save(aPlugin({ source: BAR })));
		phone.files.set("file:///cache/drawing", Buffer.from(`${aPlugin().id}\nw`));
		await act(() => guardDrawing(client));
		expect(client.library.plugins.get(aPlugin().id)).toMatchObject({ enabled: false, lastError: { event: { kind: "draw", widgetId: "w" } } });
		expect(mark()).toBe("");
	});
});

it("shows a text widget only in its own session", async () => {
	const { socket } = await show('local w = widget{ id = "w", kind = "text" } onLine(function(text) w:setText("Heard " .. text) end)');
	await act(async () => socket.send("a bell\r\n"));
	await screen.findByText("Heard a bell");
	await press("Back");
	await addProfile("Second game");
	await connect("Second game");
	await layOut("docks", 390, 600);
	await layOut("widget-w", 390, 40);
	expect(screen.queryByText("Heard a bell")).toBeNull();
});

describe("an HTML widget", () => {
	it("runs no script, goes nowhere, and turns action links into taps", async () => {
		const { socket } = await show(SHEET);
		const { props } = webViews()[0];
		expect(props).toMatchObject({ javaScriptEnabled: false, originWhitelist: ["*"], source: { html: expect.stringContaining("default-src 'none'") } });
		await act(async () => {
			expect(["about:blank", "https://game.test/", "tel:1", "action:cast%20heal"].map(url => props.onShouldStartLoadWithRequest({ url })))
				.toEqual([true, false, false, false]);
		});
		expect(sent(socket)).toBe("cast heal\r\n");
	});

	it("loads new HTML unseen, skips what was overtaken, and does not reload the same", async () => {
		const { socket } = await show(SHEET);
		const receive = async hp => {
			await act(async () => socket.send(`hp ${hp}\r\n`));
			await screen.findByText(`hp ${hp}`);
		};
		await emit(webViews()[0], "onLoad");
		await receive(1);
		expect(webViews()).toHaveLength(1);

		for (const hp of [2, 3, 4]) {
			await receive(hp);
		}
		expect([webViews().map(bodyOf), seenBodies()]).toEqual([["Health 1", "Health 2"], ["Health 1"]]);
		await emit(webViews()[1], "onLoad");
		expect([webViews().map(bodyOf), seenBodies()]).toEqual([["Health 4", "Health 2"], ["Health 2"]]);
		await emit(webViews()[0], "onLoad");
		expect(seenBodies()).toEqual(["Health 4"]);
	});

	it.each([
		["onError", 1, /missing or restricted/],
		[Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone", 2, /stopped the web engine/]
	])("falls back to text and buttons after %s comes %i times, until the player tries again", async (event, times, reason) => {
		const { socket } = await show(SHEET);
		for (let count = 0; count < times; count++) {
			expect(screen.queryByText(reason)).toBeNull();
			await emit(webViews()[0], event, { url: "about:blank" });
		}
		expect(screen.getByText(reason)).toBeTruthy();
		expect(screen.getByText(/^Health 1/)).toBeTruthy();
		expect(webViews()).toHaveLength(0);
		await press("Heal");
		expect(sent(socket)).toBe("cast heal\r\n");
		await press("Try the web engine again");
		expect(webViews()).toHaveLength(1);
	});

	it("falls back when the web view can't be made", async () => {
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		jest.replaceProperty(require("react-native-webview"), "WebView", undefined);
		await show(SHEET);
		expect(await screen.findByText(/missing or restricted/)).toBeTruthy();
		await press("Dismiss");
		expect(screen.queryByText(/missing or restricted/)).toBeNull();
		expect(screen.getByText(/^Health 1/)).toBeTruthy();
	});

	it("falls back while the engine is over 3 s late, and returns when it loads", async () => {
		await show(SHEET);
		await screen.findByText(/didn't start in time/);
		expect(screen.getByText(/^Health 1/)).toBeTruthy();
		await emit(webViews()[0], "onLoad");
		await waitFor(() => expect(seenBodies()).toEqual(["Health 1"]));
		expect(screen.queryByText(/didn't start in time/)).toBeNull();
	});

	it("starts its page afresh when Android followed an action link", async () => {
		await show(SHEET);
		await emit(webViews()[0], "onError", { url: "action:cast%20heal" });
		expect(webViews().map(bodyOf)).toEqual(["Health 1"]);
	});
});
