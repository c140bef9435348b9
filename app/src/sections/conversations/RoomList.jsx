import { useRooms } from "#hooks";

import { ConversationList } from "./ConversationList.jsx";

/** The topic rooms. */
export function RoomList() {
  return <ConversationList query={useRooms()} />;
}
