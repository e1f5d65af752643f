export { OwnProfileScreen as default } from "@/components/profile/profile-screens";
