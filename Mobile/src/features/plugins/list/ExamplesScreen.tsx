import { PRACTICE_PROFILE } from "@mud-client/engine/client";
import { installedExample } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { EXAMPLE_PLUGINS } from "@mud-client/scripting/reference/ExamplePlugins";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CardList } from "@/components/list/CardList";
import { Screen } from "@/components/Screen";
import { usePlay } from "@/features/profiles/UsePlay";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { themedStyles } from "@/theme/Theme";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { ExampleCard } from "./ExampleCard";

export function ExamplesScreen(): ReactNode {
	const styles = useStyles();
	const client = useClient();
	const navigation = useNavigation();
	const play = usePlay();
	const plugins = useLive(client.library.plugins.items);
	const inGame = useLive(client.sessions).length > 0;
	const examples = EXAMPLE_PLUGINS.map(example => ({ example, installed: installedExample(plugins, example.name) }));
	return (
		<Screen title={t("plugins:examples.title")} subtitle={t("plugins:examples.subtitle")} onBack={() => navigation.goBack()}>
			<CardList items={examples} keyOf={({ example }) => example.name} renderItem={item => <ExampleCard {...item} />} />
			{examples.some(({ installed }) => installed?.enabled) && (
				<View style={styles.footer}>
					<View style={styles.column}>
						{inGame
							? <Button icon="session" label={t("plugins:examples.toGame")} onPress={() => navigation.navigate("Session")} />
							: <Button icon="practice" label={t("plugins:examples.toPractice")} onPress={() => play(PRACTICE_PROFILE)} />}
					</View>
				</View>
			)}
		</Screen>
	);
}

const useStyles = themedStyles(colours => ({
	footer: { borderTopWidth: 1, borderTopColor: colours.line },
	column: { ...COLUMN, paddingHorizontal: SPACE.page, paddingVertical: SPACE.card }
}));
