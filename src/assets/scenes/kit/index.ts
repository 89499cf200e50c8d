export * from "./clipping";
export * from "./layers";
export * from "./placement";
export * from "./plants";
export * from "./shapes";
export * from "./terrain";
export * from "./textures";
