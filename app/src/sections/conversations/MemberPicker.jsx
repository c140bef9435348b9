import { MAX_DISPLAY_NAME_LENGTH } from "@porchside/common";
import Search from "lucide-react-native/icons/search";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, ScrollContent, TextField } from "#components";

import { MemberResults } from "./MemberResults.jsx";

// Leaves room for whitespace around a pasted name.
const MAX_SEARCH_LENGTH = 2 * MAX_DISPLAY_NAME_LENGTH;

/** Finds a member by display name, and passes their thread's id to `onOpenThread`. */
export function MemberPicker({ onOpenThread }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.newMessage",
  });
  const [text, setText] = useState("");
  // "@quiet river" finds quiet_river.
  const term = text.trim().replace(/^@/, "").replace(/\s+/g, "_");
  return (
    <ScrollContent>
      <TextField
        label={t("search")}
        icon={Search}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {/* The wrapper keeps each state at the top, above the keyboard. */}
      <View>
        {term ? (
          <MemberResults term={term} onOpenThread={onOpenThread} />
        ) : (
          <EmptyState
            icon={UserRoundSearch}
            title={t("idleTitle")}
            message={t("idleMessage")}
          />
        )}
      </View>
    </ScrollContent>
  );
}
