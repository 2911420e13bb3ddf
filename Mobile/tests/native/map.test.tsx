import { beforeAll, expect, it, jest } from "@jest/globals";
import { DEFAULT_SETTINGS } from "@mud-client/engine/storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { commandFrame } from "@mud-client/protocol/telnet/Frames";
import { fill, play, press } from "./support/Harness";
import { loadCanvasKit } from "./support/WebSkia";

jest.mock("@shopify/react-native-skia", () => require("./support/WebSkia").webSkia());

beforeAll(loadCanvasKit);

async function walkNorth() {
	const { socket } = await play();
	await press("Map");
	await screen.findByText("Walk somewhere to start mapping");
	await act(async () => {
		socket.send(commandFrame(COMMAND.WILL, OPTION.GMCP));
		socket.send(gmcpFrame("Room.Info", JSON.stringify({ num: 1, name: "Gate", exits: { n: 2 } })));
		socket.send(gmcpFrame("Room.Info", JSON.stringify({ num: 2, name: "Road", exits: { s: 1 } })));
	});
	return socket;
}

it("draws the rooms, opens the one that is tapped, and walks there", async () => {
	const socket = await walkNorth();
	const picture = await screen.findByLabelText("Map of 2 rooms");
	await act(async () => fireEvent(picture, "layout", { nativeEvent: { layout: { width: 400, height: 600 } } }));
	await waitFor(() => expect(screen.UNSAFE_getAllByType("SkiaPictureView")).toHaveLength(4));

	await act(async () => fireGestureHandler(getByGestureTestId("map-tap"), [{ x: 200, y: 300 + DEFAULT_SETTINGS.mapGridSize }]));
	await screen.findByText("Exits: north to Road");
	await press("Go here");
	await screen.findByText("Walking to Gate: 1 step left");
	expect(socket.received().toString("latin1")).toMatch(/south\r\n$/);
	await press("Stop");
	await waitFor(() => expect(screen.queryByText(/^Walking/)).toBeNull());
});

it("lists the rooms for a screen reader, and asks before it drops a typed note", async () => {
	await walkNorth();
	await press("List rooms");
	await press("Gate");
	await fill("Note", "Locked");
	await press("Cancel");
	await press("Keep editing");
	await press("Save");
	expect(await screen.findByText("Locked")).toBeTruthy();
});
