export * from "./AgreementScreen.jsx";
export * from "./BlockedScreen.jsx";
export * from "./CodeEntryScreen.jsx";
export * from "./SignInScreen.jsx";
export * from "./WelcomeScreen.jsx";
