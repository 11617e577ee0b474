export * from "./calendar";
export * from "./dates";
export * from "./instants";
export * from "./medications";
export * from "./search";
export * from "./text";
