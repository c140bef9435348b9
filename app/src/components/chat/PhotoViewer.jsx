import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, SIZES, SPACING } from "#styles";

import { IconButton, Overlay } from "../base/index.js";
import { PhotoImage } from "./PhotoImage.jsx";
import { ZoomView } from "./ZoomView.jsx";

/** The full-screen, zoomable photo. It is open while `source` is not null. */
export function PhotoViewer({ source, width, height, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.photo" });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = insets.top + (SIZES.header - SIZES.touchTarget) / 2;
  return (
    <Overlay isOpen={Boolean(source)} label={t("name")} onClose={onClose}>
      <View style={styles.background}>
        <StatusBar style="light" />
        <ZoomView
          aspectRatio={width / height}
          label={t("name")}
          onDismiss={onClose}
        >
          <PhotoImage
            source={source}
            color="onPhoto"
            allowDownscaling={false}
          />
        </ZoomView>
        <IconButton
          icon={X}
          label={t("close")}
          color="onPhoto"
          onPress={onClose}
          style={[styles.closeButton, { top }]}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.photoBackground },
  closeButton: {
    position: "absolute",
    left: SPACING.md,
    backgroundColor: colors.photoBackground,
  },
}));
