import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "#components";
import { useCurrentUser, useToastOffset } from "#hooks";
import { createThemedStyles, RADII, SPACING } from "#styles";

import { CopyDraftButton } from "./CopyDraftButton.jsx";
import { DraftEditor } from "./DraftEditor.jsx";
import { SuspensionNotice } from "./SuspensionNotice.jsx";

/** The bottom of a chat, safe area included: the editor, or the reason for its absence. */
export const Composer = memo(function Composer({
  conversationId,
  name,
  isReadOnly,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.readOnly" });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const canPost = user?.status !== "suspended" && !isReadOnly;
  const handleLayout = useToastOffset();

  return (
    <View
      testID="composer"
      onLayout={handleLayout}
      style={[
        styles.bar,
        !canPost && styles.notice,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      {canPost ? (
        <DraftEditor
          key={conversationId}
          conversationId={conversationId}
          name={name}
        />
      ) : (
        <ScrollView role="group" tabIndex={0} alwaysBounceVertical={false}>
          {isReadOnly ? (
            <Banner icon={Lock} title={t("title")} message={t("message")} />
          ) : (
            <SuspensionNotice suspendedUntil={user.suspended_until} />
          )}
          <CopyDraftButton conversationId={conversationId} />
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bar: {
    ...elevation,
    flexShrink: 1,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  // With large text, the notice scrolls and leaves space for the messages.
  notice: { maxHeight: "45%" },
}));
