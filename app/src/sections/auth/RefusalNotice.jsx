import HandHeart from "lucide-react-native/icons/hand-heart";
import { useTranslation } from "react-i18next";

import { Button, Card, ScrollContent, SectionTitle, Text } from "#components";
import { useResources } from "#hooks";
import { CrisisActions, LIFELINE_NUMBER } from "#sheets";

import { ResourceCard } from "../resources/ResourceCard.jsx";
import { StepHeading } from "./StepHeading.jsx";

/**
 * Explains the refusal `reason` (under_18 or outside_us), in the server's
 * `message` when given, and offers crisis numbers.
 */
export function RefusalNotice({ reason, message, onLeave }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.blocked" });
  const otherCrisisLines = useResources().resources.filter(
    ({ group, value }) => group === "crisis" && value !== LIFELINE_NUMBER
  );
  return (
    <ScrollContent>
      <Card>
        <StepHeading icon={HandHeart} title={t(`${reason}.title`)}>
          {message ?? t(`${reason}.message`)}
        </StepHeading>
      </Card>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {t("supportTitle")}
        </Text>
        <Text color="textMuted">{t(`${reason}.support`)}</Text>
        <CrisisActions />
      </Card>
      {otherCrisisLines.length > 0 && (
        <SectionTitle>{t("moreLines")}</SectionTitle>
      )}
      {otherCrisisLines.map((resource) => (
        <ResourceCard key={resource.id} resource={resource} />
      ))}
      {onLeave && (
        <Button label={t("leave")} variant="text" onPress={onLeave} />
      )}
    </ScrollContent>
  );
}
