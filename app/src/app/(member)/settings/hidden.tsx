export { HiddenScreen as default } from "@/features/privacy/hidden-screen";
