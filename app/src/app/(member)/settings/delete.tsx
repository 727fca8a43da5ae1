// The same screen among the member's routes, so that signing in leads back to it.
export { DeleteAccountScreen as default } from "@/features/privacy/delete-account-screen";
