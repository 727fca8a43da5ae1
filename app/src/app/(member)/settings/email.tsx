export { ChangeEmailScreen as default } from "@/features/accounts/change-address-screens";
