import { createInstance } from "i18next";
import alerts from "../en/alerts.json";
import app from "../en/app.json";
import automation from "../en/automation.json";
import chat from "../en/chat.json";
import command from "../en/command.json";
import controls from "../en/controls.json";
import editor from "../en/editor.json";
import gauges from "../en/gauges.json";
import hints from "../en/hints.json";
import map from "../en/map.json";
import patterns from "../en/patterns.json";
import platform from "../en/platform.json";
import plugins from "../en/plugins.json";
import practice from "../en/practice.json";
import profiles from "../en/profiles.json";
import reading from "../en/reading.json";
import security from "../en/security.json";
import session from "../en/session.json";
import settings from "../en/settings.json";
import status from "../en/status.json";
import storage from "../en/storage.json";
import transfer from "../en/transfer.json";
import validation from "../en/validation.json";
import widgets from "../en/widgets.json";

const english = {
	alerts,
	app,
	automation,
	chat,
	command,
	controls,
	editor,
	gauges,
	hints,
	map,
	patterns,
	platform,
	plugins,
	practice,
	profiles,
	reading,
	security,
	session,
	settings,
	status,
	storage,
	transfer,
	validation,
	widgets
};

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "app";
		resources: typeof english;
	}
}

const translator = createInstance();

// Strings are shown as text, never as HTML, so values are inserted unescaped.
void translator.init({ lng: "en", resources: { en: english }, defaultNS: "app", initAsync: false, interpolation: { escapeValue: false } });

/** Looks up a string by its `namespace:key`. */
export const t = translator.t;
