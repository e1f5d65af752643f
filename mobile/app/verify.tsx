export { VerifyScreen as default } from "@/components/account/mailed-action-screen";
