import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  Card,
  EmptyState,
  QueryState,
  QueueItemHeader,
  ReviewButtons,
} from "#components";
import {
  useCurrentTime,
  useQueueItem,
  useReportContext,
  useScreenOverlay,
} from "#hooks";
import { RADII, SPACING } from "#styles";

import { ContextMessages } from "./ContextMessages.jsx";
import { ReviewOverlays } from "./ReviewOverlays.jsx";

/** The messages around the reported `messageId`, and the decisions on it. */
export function ReportContext({ messageId, onBack }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.context" });
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const query = useReportContext(messageId);
  const item = useQueueItem(messageId);
  const [selection, openOverlay, closeOverlay] = useScreenOverlay();
  return (
    <>
      <QueryState
        query={query}
        isEmpty={query.data === null}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t("reviewed.title")}
            message={t("reviewed.message")}
          >
            <Button label={t("reviewed.back")} onPress={onBack} />
          </EmptyState>
        }
      >
        {(messages) => (
          <>
            <ContextMessages
              messages={messages}
              reportedMessageId={messageId}
            />
            {item && (
              <Card
                style={[
                  styles.footer,
                  { paddingBottom: insets.bottom + SPACING.lg },
                ]}
              >
                <QueueItemHeader item={item} now={now} />
                <ReviewButtons item={item} onSelect={openOverlay} />
              </Card>
            )}
          </>
        )}
      </QueryState>
      <ReviewOverlays
        selection={selection}
        onClose={closeOverlay}
        onReviewed={onBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
});
