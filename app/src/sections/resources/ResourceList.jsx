import {
  CRISIS_GUIDANCE,
  DISCLAIMER,
  RESOURCE_GROUPS,
} from "@porchside/common";
import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ScrollContent, SectionTitle } from "#components";
import { useIsOnline, useResources } from "#hooks";

import { ResourceCard } from "./ResourceCard.jsx";

/** The disclaimer, then every resource by group. */
export function ResourceList() {
  const { t } = useTranslation(undefined, { keyPrefix: "resources" });
  const { resources } = useResources();
  const isOnline = useIsOnline();

  function renderGroup(group) {
    const groupResources = resources.filter(
      (resource) => resource.group === group
    );
    if (groupResources.length === 0) return null;
    return (
      <Fragment key={group}>
        <SectionTitle>{t(`groups.${group}`)}</SectionTitle>
        {groupResources.map((resource) => (
          <ResourceCard key={resource.id} resource={resource} />
        ))}
      </Fragment>
    );
  }

  return (
    <ScrollContent>
      <Banner icon={Info} message={`${DISCLAIMER} ${CRISIS_GUIDANCE}`} />
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t("offline")} />
      )}
      {RESOURCE_GROUPS.map(renderGroup)}
    </ScrollContent>
  );
}
