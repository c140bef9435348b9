import { Platform, Pressable, StyleSheet } from "react-native";

import { recordPressedElement, recordPressPosition } from "#utils";

// The ARIA activation keys that Pressable does not handle itself.
const ACTIVATION_KEY_BY_ROLE = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  link: "Enter",
};

/** The base of every control: a role, pressed and disabled states, and keys. */
export function Touchable({
  role = "button",
  isDisabled,
  onPress,
  style,
  ...props
}) {
  function handlePress(event) {
    recordPressedElement(event?.currentTarget);
    recordPressPosition(event);
    onPress?.();
  }

  function handleKeyDown(event) {
    const activationKey = ACTIVATION_KEY_BY_ROLE[role];
    if (isDisabled || !activationKey || event.key !== activationKey) return;
    event.preventDefault();
    if (!event.repeat) handlePress(event);
  }

  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read one as text.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      disabled={isDisabled}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
