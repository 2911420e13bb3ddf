import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Lifecycle } from "@/boot/Lifecycle";
import { Root } from "@/boot/Root";

const lifecycle = new Lifecycle();
void lifecycle.start();
registerRootComponent(() => createElement(Root, { lifecycle }));
