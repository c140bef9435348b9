import Ellipsis from "lucide-react-native/icons/ellipsis";
import ImageOff from "lucide-react-native/icons/image-off";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import Siren from "lucide-react-native/icons/siren";

/** The `icon` and `tone` props of a Tag or IconTile for each report reason. */
export const REASON_APPEARANCES = {
  harassment: { icon: MessageSquareWarning, tone: "warning" },
  self_harm_risk: { icon: Siren, tone: "danger" },
  spam: { icon: Megaphone, tone: "info" },
  explicit: { icon: ImageOff, tone: "warning" },
  other: { icon: Ellipsis, tone: "info" },
};
