import { router } from "expo-router";

export function openPerson(personId: string): void {
  router.push(`/people/${personId}`);
}
