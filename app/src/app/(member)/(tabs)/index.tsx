export { OrbitScreen as default } from "@/features/orbit/orbit-screen";
