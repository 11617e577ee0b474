export * from "./DialogLoader";
export * from "./Page";
export * from "./QueryContent";
export * from "./states";
