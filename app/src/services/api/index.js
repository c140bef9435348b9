import { createAccountApi } from "./account.js";
import { createAuthApi } from "./auth.js";
import { createBlocksApi } from "./blocks.js";
import { createConversationsApi } from "./conversations.js";
import { createHttpClient } from "./createHttpClient.js";
import { createMediaApi } from "./media.js";
import { createMembersApi } from "./members.js";
import { createMessagesApi } from "./messages.js";
import { createModerationApi } from "./moderation.js";
import { createNoticesApi } from "./notices.js";
import { createNotificationsApi } from "./notifications.js";
import { createReportsApi } from "./reports.js";
import { createResourcesApi } from "./resources.js";

/**
 * Returns the HTTP API by resource. A response with a single field resolves
 * with the value of that field. `getToken` may be asynchronous.
 */
export function createApi({ baseUrl, getToken, onUnauthorized }) {
  const http = createHttpClient({ baseUrl, getToken, onUnauthorized });
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    blocks: createBlocksApi(http),
    conversations: createConversationsApi(http),
    media: createMediaApi(http),
    members: createMembersApi(http),
    messages: createMessagesApi(http),
    moderation: createModerationApi(http),
    notices: createNoticesApi(http),
    notifications: createNotificationsApi(http),
    reports: createReportsApi(http),
    resources: createResourcesApi(http),
  };
}
