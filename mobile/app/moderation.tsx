export { ModerationScreen as default } from "@/components/moderation/moderation-screen";
