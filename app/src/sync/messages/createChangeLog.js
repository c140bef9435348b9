import { FORMER_MEMBER } from "@porchside/common";

// A change is needed only until the responses and events that predate it arrive.
const MAX_CHANGED_MESSAGES = 2000;
const NO_PHOTO = { photo_path: null, photo_width: null, photo_height: null };

function eraseContent(message, status) {
  return {
    ...message,
    ...NO_PHOTO,
    status,
    body: null,
    reply_to_message_id: null,
    is_sensitive: false,
    reaction_counts: {},
    viewer_reactions: [],
    is_support_offered: false,
  };
}

function applyDeletion(message) {
  return message.body === null ? message : eraseContent(message, "deleted");
}

function applyStatus(message, change, viewerId) {
  if (!change || change.revision <= message.revision) return message;
  const { status, revision, is_support_offered = false } = change;
  // A restoration only cancels earlier changes; its event carries the content.
  if (status === "visible") return message;
  if (status !== "hidden")
    return { ...eraseContent(message, status), revision };
  if (message.sender.id !== viewerId) return null;
  return { ...message, status, revision, is_support_offered };
}

function applyReactions(message, change) {
  if (!change || change.revision <= message.revision) return message;
  if (message.status !== "visible") return message;
  return {
    ...message,
    revision: change.revision,
    reaction_counts: change.reaction_counts,
    viewer_reactions: change.viewer_reactions ?? message.viewer_reactions,
  };
}

function applyAccountDeletion(message, deletion) {
  if (!deletion) return message;
  const anonymized = { ...message, ...NO_PHOTO, sender: FORMER_MEMBER };
  return deletion.has_erased_messages ? applyDeletion(anonymized) : anonymized;
}

/**
 * Content-free tombstones of recent changes. Every message passes through
 * `applyChanges`, so a late response or a reordered event cannot undo a change.
 */
export function createChangeLog({ stores }) {
  const messageChanges = new Map();
  const accountDeletions = new Map();
  // Each value is a new object, so a repeated block differs from the earlier one.
  const blocks = new Map();

  function updateChanges(messageId, fields) {
    const changes = { ...messageChanges.get(messageId), ...fields };
    messageChanges.delete(messageId);
    messageChanges.set(messageId, changes);
    if (messageChanges.size > MAX_CHANGED_MESSAGES) {
      messageChanges.delete(messageChanges.keys().next().value);
    }
  }

  function recordNewest(kind, change) {
    const recorded = messageChanges.get(change.message_id)?.[kind];
    if (!recorded || change.revision > recorded.revision) {
      updateChanges(change.message_id, { [kind]: change });
    }
  }

  return {
    recordStatus: (change) => recordNewest("status", change),
    recordReactions: (change) => recordNewest("reactions", change),
    recordOwnDeletion: (messageId) =>
      updateChanges(messageId, { isDeleted: true }),
    recordAccountDeletion: (deletion) =>
      accountDeletions.set(deletion.member_id, deletion),
    recordBlock: (memberId) => blocks.set(memberId, { memberId }),
    recordUnblock: (memberId) => blocks.delete(memberId),
    getBlocks: () => [...blocks.values()],

    /** Returns `message` with all newer changes, or null when the viewer may not see it. */
    applyChanges(message) {
      const senderId = message.sender.id;
      if (blocks.has(senderId)) return null;
      const { status, reactions, isDeleted } =
        messageChanges.get(message.id) ?? {};
      const viewerId = stores.session.getState().user?.id;
      const current = applyStatus(message, status, viewerId);
      if (!current) return null;
      return applyAccountDeletion(
        isDeleted ? applyDeletion(current) : applyReactions(current, reactions),
        accountDeletions.get(senderId)
      );
    },

    clearChanges() {
      messageChanges.clear();
      accountDeletions.clear();
      blocks.clear();
    },
  };
}
