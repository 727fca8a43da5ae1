export { TermsScreen as default } from "@/features/safety/legal-screens";
