export { ChangePhoneScreen as default } from "@/features/accounts/change-address-screens";
