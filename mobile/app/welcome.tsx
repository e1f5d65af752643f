export { MonsterScreen as default } from "@/components/account/monster-screen";
