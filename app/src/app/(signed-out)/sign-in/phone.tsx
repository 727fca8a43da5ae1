export { PhoneScreen as default } from "@/features/welcome/phone-screen";
