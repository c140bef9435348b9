export * from "./ExpectationsSheet.jsx";
