export * from "./useAcceptAgreement.js";
export * from "./useAgreementForm.js";
export * from "./useCountdown.js";
export * from "./useRequestCode.js";
export * from "./useVerifyCode.js";
