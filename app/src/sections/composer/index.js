export * from "./Composer.jsx";
