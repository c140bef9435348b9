import Info from "lucide-react-native/icons/info";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  MemberRow,
  QueryList,
} from "#components";
import { UnblockDialog } from "#dialogs";
import { useBlockedMembers, useScreenOverlay } from "#hooks";

/** The members whom the user has blocked, each with Unblock. */
export function BlockedMemberList() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.blockedMembers",
  });
  const query = useBlockedMembers();
  const [member, openDialog, closeDialog] = useScreenOverlay();
  return (
    <>
      <QueryList
        query={query}
        empty={
          <EmptyState
            icon={UserRoundCheck}
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        ListHeaderComponent={<Banner icon={Info} message={t("introduction")} />}
        renderItem={({ item }) => (
          <Card isList>
            <MemberRow
              name={item.display_name}
              trailing={
                <Button
                  label={t("unblock")}
                  aria-label={t("unblockName", { name: item.display_name })}
                  variant="text"
                  isCompact
                  onPress={() => openDialog(item)}
                  style={styles.button}
                />
              }
            />
          </Card>
        )}
      />
      <UnblockDialog member={member} onClose={closeDialog} />
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
