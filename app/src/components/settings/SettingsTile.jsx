import { IconTile } from "../base/display/IconTile.jsx";

/** The leading IconTile of a settings row. */
export function SettingsTile({ icon, tone }) {
  return <IconTile icon={icon} tone={tone} size={38} />;
}
