import Anchor from "lucide-react-native/icons/anchor";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import House from "lucide-react-native/icons/house";
import InfinityIcon from "lucide-react-native/icons/infinity";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Wind from "lucide-react-native/icons/wind";
import Zap from "lucide-react-native/icons/zap";

import { LIGHT_HUES } from "./colors.js";

const HUE_NAMES = Object.keys(LIGHT_HUES);

/** IconTile props for each room id. */
export const ROOM_APPEARANCES = {
  main: { icon: House, tone: "violet" },
  anxiety: { icon: Wind, tone: "teal" },
  depression: { icon: CloudSun, tone: "blue" },
  bipolar: { icon: SunMoon, tone: "pink" },
  ptsd: { icon: Anchor, tone: "green" },
  adhd: { icon: Zap, tone: "amber" },
  autism: { icon: InfinityIcon, tone: "coral" },
};

/** Returns the name of a hue tone that is stable for `text`. */
export function selectHue(text) {
  const checksum = Array.from(text).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0
  );
  return HUE_NAMES[checksum % HUE_NAMES.length];
}
