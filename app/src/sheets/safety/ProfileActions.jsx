import Ban from "lucide-react-native/icons/ban";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Banner, Button, ErrorBanner } from "#components";
import { useCurrentUser, useIsOnline, useOpenThread } from "#hooks";

/** What the user can do about `member`, or the reason that there is nothing. */
export function ProfileActions({ member, onOpenThread, onBlock, onUnblock }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.profile" });
  const isOwn = useCurrentUser()?.id === member.id;
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useOpenThread();

  if (isOwn) return <Banner icon={Lock} message={t("own")} />;
  if (!isOnline) {
    return <Banner tone="warning" icon={WifiOff} message={t("offline")} />;
  }
  const isBlocked = member.is_blocked;
  // Block and Unblock are one element, so that it keeps the focus.
  return (
    <>
      {isBlocked ? (
        <Banner icon={Ban} message={t("blocked")} isLive />
      ) : (
        <ErrorBanner error={error} />
      )}
      {onOpenThread && !isBlocked && (
        <Button
          label={t("message")}
          icon={MessageCircle}
          isBusy={isPending}
          onPress={() => mutate(member.id, { onSuccess: onOpenThread })}
        />
      )}
      <Button
        label={t(isBlocked ? "unblock" : "block")}
        icon={isBlocked ? UserRoundCheck : Ban}
        variant={isBlocked ? "outline" : "danger"}
        onPress={() => (isBlocked ? onUnblock(member) : onBlock(member))}
      />
    </>
  );
}
