import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Card,
  EmptyState,
  FieldError,
  LiveText,
  MemberRow,
  QueryState,
  SkeletonList,
  Spinner,
} from "#components";
import { useMemberSearch, useOpenThread } from "#hooks";
import { SPACING } from "#styles";
import { getErrorMessage } from "#utils";

/** The members who match `term`. A refusal appears under the member concerned. */
export function MemberResults({ term, onOpenThread }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.newMessage",
  });
  const query = useMemberSearch(term);
  const { mutate, isPending, error, variables: selectedId } = useOpenThread();

  function openThread(memberId) {
    if (isPending) return;
    mutate(memberId, { onSuccess: ({ id }) => onOpenThread(id) });
  }

  function renderMember({ id, display_name: name, role }) {
    const isSelected = id === selectedId;
    const isBusy = isSelected && isPending;
    return (
      <View key={id}>
        <MemberRow
          name={name}
          subtitle={role === "moderator" && t("moderator")}

          trailing={isBusy && <Spinner />}
          hasChevron={!isBusy}
          aria-busy={isBusy}
          onPress={() => openThread(id)}
        />
        {isSelected && error && (
          <View style={styles.error}>
            <FieldError message={getErrorMessage(error)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList rowCount={3} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          isLive
        />
      }
    >
      {(members) => (
        <View style={styles.results}>
          <LiveText variant="caption" color="textMuted">
            {t("resultCount", { count: members.length })}
          </LiveText>
          <Card isList>{members.map(renderMember)}</Card>
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
