export { PreviewScreen as default } from "@/features/profile/preview-screen";
