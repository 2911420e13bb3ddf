import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactNode } from "react";
import { Scene } from "./Scene";
import { SCREENS } from "./Screens";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

export function Navigator(): ReactNode {
	return (
		<Tab.Navigator
			backBehavior="history"
			screenOptions={{ headerShown: false }}
			screenLayout={({ route, children }) => <Scene routeName={route.name}>{children}</Scene>}
			tabBar={props => <TabBar {...props} />}
		>
			{Object.entries(SCREENS).map(([name, screen]) => <Tab.Screen key={name} name={name} component={screen as ComponentType} />)}
		</Tab.Navigator>
	);
}
