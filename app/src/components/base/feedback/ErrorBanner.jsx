import CircleAlert from "lucide-react-native/icons/circle-alert";

import { getErrorMessage } from "#utils";

import { Banner } from "./Banner.jsx";

/** Shows and announces the cause of a failed request; nothing without `error`. */
export function ErrorBanner({ error }) {
  if (!error) return null;
  return (
    <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />
  );
}
