export { RulesScreen as default } from "@/components/moderation/rules-screen";
