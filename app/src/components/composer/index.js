export * from "./ComposerAccessory.jsx";
export * from "./ComposerError.jsx";
export * from "./ComposerInput.jsx";
export * from "./CrisisPrompt.jsx";
export * from "./DraftPhoto.jsx";
export * from "./DraftStatus.jsx";
