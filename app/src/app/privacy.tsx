export { PrivacyNoticeScreen as default } from "@/features/safety/legal-screens";
