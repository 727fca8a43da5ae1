export { IntroduceScreen as default } from "@/features/introductions/introduce-screen";
