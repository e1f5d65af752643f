export { line } from "@tenvotes/contract/monster";
