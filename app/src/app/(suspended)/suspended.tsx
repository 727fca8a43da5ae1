export { SuspendedScreen as default } from "@/features/safety/suspended-screen";
