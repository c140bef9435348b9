import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  ClampedText,
  MessagePanel,
  MessagePhoto,
  PhotoViewer,
  Text,
} from "#components";
import { usePhotoSource, useScreenOverlay } from "#hooks";
import { SPACING } from "#styles";

const MAX_LINE_COUNT = 40;

function ReviewPhoto({ message, reportedMessageId }) {
  const {
    photo_path: path,
    photo_width: width,
    photo_height: height,
  } = message;
  const [isConcealed, setIsConcealed] = useState(true);
  const [viewerSource, openViewer, closeViewer] = useScreenOverlay();
  const source = usePhotoSource(path, { size: "small", reportedMessageId });
  const fullSource = usePhotoSource(path, { reportedMessageId });
  return (
    <>
      <MessagePhoto
        source={source}
        width={width}
        height={height}
        isConcealed={isConcealed}
        onReveal={() => setIsConcealed(false)}
        onPress={() => openViewer(fullSource)}
        style={styles.photo}
      />
      <PhotoViewer
        source={viewerSource}
        width={width}
        height={height}
        onClose={closeViewer}
      />
    </>
  );
}

/**
 * A whole `message` for a moderator, with its photo blurred until pressed.
 * `reportedMessageId` is the message whose review authorizes the photo.
 */
export function ReviewMessage({
  message,
  reportedMessageId = message.id,
  ...panelProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.message" });
  const { body, photo_path: photoPath } = message;
  return (
    <MessagePanel name={message.sender.display_name} {...panelProps}>
      {Boolean(body) && (
        <ClampedText text={body} maxLineCount={MAX_LINE_COUNT} />
      )}
      {Boolean(photoPath) && (
        <ReviewPhoto message={message} reportedMessageId={reportedMessageId} />
      )}
      {!body && !photoPath && (
        <Text variant="secondary" color="textMuted">
          {t("erased")}
        </Text>
      )}
    </MessagePanel>
  );
}

const styles = StyleSheet.create({ photo: { marginVertical: SPACING.xs } });
