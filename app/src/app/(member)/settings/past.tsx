export { PastScreen as default } from "@/features/safety/past-screen";
