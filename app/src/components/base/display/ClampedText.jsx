import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SIZES } from "#styles";

import { Touchable } from "../buttons/Touchable.jsx";
import { Text } from "./Text.jsx";

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const COLLAPSED_LINE_COUNT = 8;

function ExpandableText({ text, ...textProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Text
        {...textProps}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        // In a browser, the next line would show through the padding.
        style={[textProps.style, styles.text]}
      >
        {text}
      </Text>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text
          {...textProps}
          weight="semibold"
          style={[textProps.style, styles.label]}
        >
          {t(isExpanded ? "showLess" : "showMore")}
        </Text>
      </Touchable>
    </>
  );
}

/** A member's `text`, collapsed when its line breaks make more than `maxLineCount` lines. */
export function ClampedText({ text, maxLineCount, ...textProps }) {
  return text.split(LINE_BREAK).length > maxLineCount ? (
    // The key resets the state in a recycled list cell.
    <ExpandableText key={text} text={text} {...textProps} />
  ) : (
    <Text {...textProps}>{text}</Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: 0 },
  toggle: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
