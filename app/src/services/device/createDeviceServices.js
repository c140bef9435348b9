import { API_URL } from "./apiUrl.js";
import { appSwitcher } from "./appSwitcher.js";
import { biometrics } from "./biometrics.js";
import { createPhotos } from "./createPhotos.js";
import { createPortableServices } from "./createPortableServices.js";
import { createPushGateway } from "./createPushGateway.js";
import { notifications } from "./notifications.js";
import { registerNotificationTask } from "./notificationTask.js";
import { photoFileStore } from "./photoFileStore.js";
import { sharing } from "./sharing.js";
import { deleteTemporaryFiles } from "./temporaryFiles.js";
import { tokenStore } from "./tokenStore.js";

/** Everything outside the app that `<App>` uses on a phone. Call it once. */
export function createDeviceServices() {
  // The app must start, and offer 988, even if these fail.
  Promise.allSettled([deleteTemporaryFiles(), registerNotificationTask()]);
  return {
    ...createPortableServices(API_URL),
    appSwitcher,
    biometrics,
    createPushGateway,
    notifications,
    photos: createPhotos(photoFileStore),
    sharing,
    tokenStore,
  };
}
