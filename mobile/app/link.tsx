export { LinkScreen as default } from "@/components/account/link-screen";
