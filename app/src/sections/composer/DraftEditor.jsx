import ArrowUp from "lucide-react-native/icons/arrow-up";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImageIcon from "lucide-react-native/icons/image";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import {
  ComposerError,
  ComposerInput,
  CrisisPrompt,
  DraftPhoto,
  DraftStatus,
  IconButton,
} from "#components";
import {
  useComposer,
  useCrisisPrompt,
  useCrisisSheet,
  useReplyFocus,
} from "#hooks";
import { createThemedStyles, SPACING } from "#styles";
import { focusElement } from "#utils";

import { ReplyPreview } from "./ReplyPreview.jsx";

/** Edits and sends the draft. A keystroke renders nothing above this component. */
export function DraftEditor({ conversationId, name }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.input" });
  const styles = useStyles();
  const inputRef = useRef(null);
  const composer = useComposer(conversationId);
  const { draft, updateDraft, isPickingPhoto } = composer;
  const crisisPrompt = useCrisisPrompt(draft.text);
  const { openCrisisSheet } = useCrisisSheet();
  useReplyFocus(inputRef, draft.reply_to_message_id);

  // Wraps the `action` of a control that disappears or is disabled by it.
  const withInputFocus = (action) => () => {
    action();
    focusElement(inputRef.current);
  };

  function submitDraft() {
    if (!composer.canSend) return;
    composer.sendDraft();
    crisisPrompt.checkText();
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.accessories}
      >
        {crisisPrompt.isVisible && (
          <CrisisPrompt
            onPress={openCrisisSheet}
            onDismiss={withInputFocus(crisisPrompt.dismissPrompt)}
          />
        )}
        {composer.error && (
          <ComposerError
            error={composer.error}
            onDismiss={withInputFocus(composer.clearError)}
          />
        )}
        {draft.reply_to_message_id && (
          <ReplyPreview
            conversationId={conversationId}
            messageId={draft.reply_to_message_id}
            onCancel={withInputFocus(() =>
              updateDraft({ reply_to_message_id: null })
            )}
          />
        )}
        {(isPickingPhoto || draft.photo) && (
          <DraftPhoto
            uri={isPickingPhoto ? null : composer.photoUri}
            onRemove={withInputFocus(() => updateDraft({ photo: null }))}
          />
        )}
      </ScrollView>
      <DraftStatus length={composer.length} isSensitive={draft.is_sensitive} />
      <View style={styles.row}>
        <IconButton
          icon={ImageIcon}
          label={t(draft.photo ? "replacePhoto" : "addPhoto")}
          color="accent"
          aria-busy={isPickingPhoto}
          onPress={isPickingPhoto ? undefined : composer.pickPhoto}
          style={styles.photoButton}
        />
        <ComposerInput
          ref={inputRef}
          label={t("label", { name })}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          onSubmit={submitDraft}
        >
          {(composer.hasContent || draft.is_sensitive) && (
            <IconButton
              role="switch"
              icon={EyeOff}
              label={t("sensitive")}
              aria-checked={draft.is_sensitive}
              color={draft.is_sensitive ? "accent" : "fieldOutline"}
              onPress={() => updateDraft({ is_sensitive: !draft.is_sensitive })}
              style={draft.is_sensitive && styles.checked}
            />
          )}
          <IconButton
            icon={ArrowUp}
            label={t("send")}
            isFilled
            isDisabled={!composer.canSend}
            onPress={withInputFocus(submitDraft)}
          />
        </ComposerInput>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  accessories: { flexGrow: 0 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs },
  photoButton: { marginLeft: -SPACING.xs, marginBottom: 3 },
  checked: {
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accentSurface,
  },
}));
