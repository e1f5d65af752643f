export { TagScreen as default } from "@/components/feed/tag-screen";
