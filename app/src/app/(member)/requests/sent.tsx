export { SentScreen as default } from "@/features/inbox/sent-screen";
