import { Avatar } from "../display/Avatar.jsx";
import { ListRow } from "./ListRow.jsx";

// A display name is one word, so it shrinks instead of wrapping.
const NAME_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** A ListRow with the avatar and display `name` of a member. */
export function MemberRow({ name, ...rowProps }) {
  return (
    <ListRow
      title={name}
      titleProps={NAME_PROPS}
      leading={<Avatar name={name} size={40} />}
      {...rowProps}
    />
  );
}
