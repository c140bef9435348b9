import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Card,
  ExpectationList,
  Screen,
  ScrollContent,
} from "#components";

/** The Expectations route. */
export function ExpectationsScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.expectations",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <ScrollContent>
        <Banner icon={HeartHandshake} message={t("introduction")} />
        <Card>
          <ExpectationList />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
