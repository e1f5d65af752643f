export { SectionsScreen as default } from "@/components/feed/sections-screen";
