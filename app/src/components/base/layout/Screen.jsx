import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { View } from "react-native";

import { createThemedStyles } from "#styles";

import { WaveBackground } from "../artwork/WaveBackground.jsx";
import { Column } from "./Column.jsx";
import { Header } from "./Header.jsx";

/**
 * The frame of a screen: artwork, centered column and header. The header shows
 * a back button with `onBack` and the logo without. Other props go to Header.
 */
export function Screen({ isHeaderTransparent, children, ...headerProps }) {
  const styles = useStyles();
  // The tab navigator draws one background behind its screens and its bar.
  const hasBackground = useContext(BottomTabBarHeightContext) === undefined;
  return (
    <View style={[styles.fill, hasBackground && styles.background]}>
      {hasBackground && <WaveBackground />}
      <Column style={styles.fill}>
        <Header isTransparent={isHeaderTransparent} {...headerProps} />
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
}));
