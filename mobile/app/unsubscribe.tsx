export { UnsubscribeScreen as default } from "@/components/account/mailed-action-screen";
