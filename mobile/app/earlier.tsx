export { EarlierScreen as default } from "@/components/feed/earlier-screen";
