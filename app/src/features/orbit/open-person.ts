import { router } from "expo-router";

export function openPerson(personId: string): void {
  router.navigate(`/people/${personId}`);
}
