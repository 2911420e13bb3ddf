import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";

export function SessionScreen(): ReactNode {
	const navigation = useNavigation();
	return <Screen title={t("app:tabs.Session")} onBack={navigation.goBack}>{null}</Screen>;
}
