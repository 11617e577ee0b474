export * from "./common";
export * from "./medications";
export * from "./people";
export * from "./visits";
