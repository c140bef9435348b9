export * from "./AgreementForm.jsx";
export * from "./CodeForm.jsx";
export * from "./EmailForm.jsx";
export * from "./RefusalNotice.jsx";
export * from "./WelcomeIntroduction.jsx";
