import { useSession } from "#hooks";
import { LoadingScreen } from "#sections";

import { AuthStack } from "./AuthStack.jsx";
import { MemberStack } from "./MemberStack.jsx";

/** Selects the navigator for the session's status. */
export function RootNavigator() {
  const { status } = useSession();
  if (status === "loading") return <LoadingScreen />;
  return status === "signed_in" ? <MemberStack /> : <AuthStack />;
}
