import { DAY_MS, MINUTE_MS } from "@porchside/common";
import { createTestMember } from "../testing/member.js";
import { createTestPhoto } from "../testing/photo.js";
import { getSampleEmail, SAMPLE_MEMBERS } from "./members.js";
import { MODERATOR_ACTIONS, REPORTS } from "./moderation.js";
import { ROOM_MESSAGES } from "./rooms.js";
import { THREADS } from "./threads.js";

// A step is `{minutesAgo, runStep(state)}`. `state` holds the `members` and
// `messages` that earlier steps created, by key.

function createSignUpStep([memberKey, { displayName, role, joinedDaysAgo }]) {
  return {
    minutesAgo: (joinedDaysAgo * DAY_MS) / MINUTE_MS,
    async runStep({ server, members }) {
      members[memberKey] = await createTestMember(server, {
        email: getSampleEmail(memberKey),
        displayName,
        role,
      });
    },
  };
}

async function uploadSamplePhoto(member) {
  const photo = await createTestPhoto({ width: 1200, height: 900 });
  return (await member.uploadPhoto(photo)).body.photo_path;
}

function createMessageStep(entry, getConversationId) {
  const [minutesAgo, memberKey, body, options = {}] = entry;
  const { key, replyTo, isSensitive, hasPhoto, reactions = {} } = options;
  return {
    minutesAgo,
    async runStep({ members, messages }) {
      const sender = members[memberKey];
      const message = await sender.sendMessageOrThrow(
        await getConversationId(members),
        body,
        {
          is_sensitive: isSensitive,
          reply_to_message_id: replyTo && messages[replyTo].id,
          photo_path: hasPhoto && (await uploadSamplePhoto(sender)),
        }
      );
      if (key) messages[key] = message;
      for (const [emoji, reactorKeys] of Object.entries(reactions)) {
        const path = `/messages/${message.id}/reactions/${emoji}`;
        for (const reactorKey of reactorKeys) {
          await members[reactorKey].requestOrThrow("PUT", path);
        }
      }
    },
  };
}

function createRoomSteps([roomId, entries]) {
  const getConversationId = (members) => members.moderator.rooms[roomId];
  return entries.map((entry) => createMessageStep(entry, getConversationId));
}

function createThreadSteps({ memberKeys: [firstKey, secondKey], messages }) {
  const openThread = (members) =>
    members[firstKey].openThread(members[secondKey]);
  return messages.map((entry) => createMessageStep(entry, openThread));
}

function createReportStep({ minutesAgo, memberKey, messageKey, ...body }) {
  return {
    minutesAgo,
    runStep: ({ members, messages }) =>
      members[memberKey].requestOrThrow(
        "POST",
        `/messages/${messages[messageKey].id}/reports`,
        body
      ),
  };
}

function createActionStep({ minutesAgo, messageKey, action, ...body }) {
  return {
    minutesAgo,
    runStep: ({ members, messages }) =>
      members.moderator.requestOrThrow(
        "POST",
        `/moderation/messages/${messages[messageKey].id}/${action}`,
        body
      ),
  };
}

/** Everyone reads everything, so that only later messages are unread. */
async function markConversationsRead({ members }) {
  for (const member of Object.values(members)) {
    const { rooms } = await member.requestOrThrow("GET", "/rooms");
    const { conversations } = await member.requestOrThrow(
      "GET",
      "/conversations"
    );
    for (const { last_message: message } of [...rooms, ...conversations]) {
      await member.requestOrThrow(
        "PUT",
        `/conversations/${message.conversation_id}/read-cursor`,
        { sequence_number: message.sequence_number }
      );
    }
  }
}

/** Every step of the seed, oldest first. */
export const TIMELINE = [
  ...Object.entries(SAMPLE_MEMBERS).map(createSignUpStep),
  ...Object.entries(ROOM_MESSAGES).flatMap(createRoomSteps),
  ...THREADS.flatMap(createThreadSteps),
  ...REPORTS.map(createReportStep),
  ...MODERATOR_ACTIONS.map(createActionStep),
  { minutesAgo: 80, runStep: markConversationsRead },
].sort((first, second) => second.minutesAgo - first.minutesAgo);
