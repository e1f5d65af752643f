export { drawMonster } from "./draw-monster";
export * from "./mascot";
export { line } from "./shapes";
