import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";
import { getErrorMessage } from "#utils";

import { Button, Icon, LiveText, Touchable } from "../base/index.js";
import { MessageCaption } from "./MessageCaption.jsx";

// Every entry is "waiting" while it is written to storage; the delay hides that.
const WAITING_TRANSITION = FadeIn.delay(150);

function UploadProgress({ fraction }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.pending" });
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("uploading")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <MessageCaption text={t("uploading")} />
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function FailureText({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <LiveText
        variant="secondary"
        weight="medium"
        color="danger"
        style={styles.failureText}
      >
        {children}
      </LiveText>
    </View>
  );
}

function Rejection({ error, onRetry, onEdit, onCopy, onDiscard }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.pending" });
  const styles = useStyles();
  const handlers = {
    retry: onRetry,
    edit: onEdit,
    copy: onCopy,
    discard: onDiscard,
  };

  function describeCause() {
    if (error.field === "reply_to_message_id") return t("originalGone");
    if (error.code === "unreadable_photo") return t("unreadablePhoto");
    return getErrorMessage(error);
  }

  return (
    <View style={styles.rejection}>
      <View style={styles.cause}>
        <FailureText>{describeCause()}</FailureText>
      </View>
      <View style={styles.actions}>
        {Object.entries(handlers)
          .filter(([, onPress]) => onPress)
          .map(([name, onPress]) => (
            <Button
              key={name}
              label={t(name)}
              variant="text"
              isCompact
              onPress={onPress}
            />
          ))}
      </View>
    </View>
  );
}

/** The state of the send queue `entry` and its remedies. `isExplained` adds what "waiting" means. */
export function DeliveryStatus({ entry, isExplained, ...handlers }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.pending" });
  const styles = useStyles();
  switch (entry.status) {
    case "rejected":
      return <Rejection error={entry.error} {...handlers} />;
    case "failed":
      return (
        <Touchable onPress={handlers.onRetry} style={styles.retry}>
          <FailureText>{t("failed")}</FailureText>
        </Touchable>
      );
    case "waiting":
      return (
        <Animated.View entering={WAITING_TRANSITION} style={styles.line}>
          <MessageCaption
            icon={Clock}
            text={t("waiting")}
            detail={isExplained && t("waitingHint")}
          />
        </Animated.View>
      );
    default:
      return entry.upload_progress === null ? (
        <MessageCaption text={t("sending")} />
      ) : (
        <UploadProgress fraction={entry.upload_progress} />
      );
  }
}

const useStyles = createThemedStyles(({ colors, dark, outline }) => {
  const failure = {
    ...outline,
    maxWidth: "100%",
    marginTop: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerSurface,
  };
  return {
    line: {
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
    },
    track: {
      ...outline,
      width: 72,
      height: 6,
      overflow: "hidden",
      borderRadius: RADII.pill,
      backgroundColor: dark ? colors.divider : colors.surface,
    },
    progress: { height: "100%", backgroundColor: colors.accent },
    failureText: { flexShrink: 1 },
    retry: {
      ...failure,
      minHeight: SIZES.touchTarget,
      justifyContent: "center",
      paddingHorizontal: SPACING.md,
    },
    rejection: { ...failure, maxWidth: "88%" },
    cause: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
    actions: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
    },
  };
});
