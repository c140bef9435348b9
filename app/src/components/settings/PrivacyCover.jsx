import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "#styles";

import { Logo } from "../base/artwork/Logo.jsx";
import { WaveBackground } from "../base/artwork/WaveBackground.jsx";
import { Overlay } from "../base/overlays/Overlay.jsx";

/** An opaque layer over everything except crisis access. */
export function PrivacyCover({ isOpen }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.appLock" });
  const styles = useStyles();
  return (
    <Overlay isOpen={isOpen} layer="lock" label={t("cover")}>
      <View style={styles.cover}>
        <WaveBackground />
        <Logo size={88} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.background,
  },
}));
