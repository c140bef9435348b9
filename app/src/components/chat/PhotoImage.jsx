import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "#styles";

import { Spinner } from "../base/feedback/Spinner.jsx";
import { Icon, Text } from "../base/index.js";

/**
 * Fills its parent with `source`, or with its loading or failed state in
 * `color`. Change its `key` to load again. The cache is in memory only, so a
 * photo that stops being visible leaves no file on the device.
 */
export function PhotoImage({ color, failureText, onError, ...imageProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.photo" });
  const [status, setStatus] = useState("loading");

  function handleError() {
    setStatus("failed");
    onError?.();
  }

  return (
    <View style={styles.frame}>
      {status === "loading" && <Spinner color={color} />}
      {status === "failed" ? (
        <>
          <Icon icon={ImageOff} color={color} />
          <Text variant="caption" color={color} align="center">
            {failureText ?? t("failed")}
          </Text>
        </>
      ) : (
        <Image
          accessibilityLabel=""
          cachePolicy="memory"
          draggable={false}
          onLoad={() => setStatus("loaded")}
          onError={handleError}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    pointerEvents: "none",
  },
});
