export { PersonScreen as default } from "@/components/profile/profile-screens";
