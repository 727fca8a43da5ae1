export { EmailScreen as default } from "@/features/welcome/email-screen";
