export { PersonScreen as default } from "@/features/person/person-screen";
