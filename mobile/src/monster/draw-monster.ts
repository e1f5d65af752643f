export { drawMonster } from "@tenvotes/contract/monster";
