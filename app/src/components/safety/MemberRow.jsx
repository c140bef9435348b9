import { Avatar } from "../base/display/Avatar.jsx";
import { Card } from "../base/layout/Card.jsx";
import { ListRow } from "../base/layout/ListRow.jsx";

/** A card with the avatar and display `name` of a member. Takes ListRow's props. */
export function MemberRow({ name, ...rowProps }) {
  return (
    <Card isList>
      <ListRow
        title={name}
        leading={<Avatar name={name} size={40} />}
        {...rowProps}
      />
    </Card>
  );
}
