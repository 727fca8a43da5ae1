import type { Person, World } from "./world.ts";

type Situation = (world: World, viewer: Person, person: Person) => unknown;

/** Whether the two share a connection of this sort, who for that reason may be no mutual. */
function sharing(fits: (world: World, viewer: Person, middle: Person) => unknown): Situation {
  return (world, viewer, person) =>
    world.people.some(
      (middle) =>
        world.connection(viewer, middle) &&
        world.connection(person, middle) &&
        fits(world, viewer, middle),
    );
}

const hides: Situation = (_, viewer, person) => person.hidesFrom.has(viewer.phone);

/** What the orbits that were compared must have held at some point, or the comparison proved little. */
export const situations: Record<string, Situation> = {
  "several mutuals": (world, viewer, person) =>
    world.kind(viewer, person) === "secondDegree" && world.mutuals(viewer, person).length > 1,
  "a contact who is also second degree": (world, viewer, person) =>
    world.kind(viewer, person) === "contact" && world.mutuals(viewer, person).length,
  "a contact found only in return": (world, viewer, person) =>
    world.kind(viewer, person) === "contact" && person.findability === "mutual",
  "a contact who cannot be found": (world, viewer, person) =>
    viewer.saved.has(person.phone) && !world.finds(viewer, person),
  "an unfinished contact": (world, viewer, person) =>
    world.finds(viewer, person) && person.status === "unfinished",
  "a hider in the second degree": (world, viewer, person) =>
    hides(world, viewer, person) &&
    !world.kind(viewer, person) &&
    world.mutuals(viewer, person).length,
  "a hider who sent a request": (world, viewer, person) =>
    hides(world, viewer, person) && world.kind(viewer, person) === "requester",
  "a hider who is connected": (world, viewer, person) =>
    hides(world, viewer, person) && world.connection(viewer, person),
  "a paused requester": (world, viewer, person) => person.paused && world.request(person, viewer),
  "a block in the second degree": (world, viewer, person) =>
    world.blocked(viewer, person) && world.mutuals(viewer, person).length,
  "a paused bridge": sharing((_, __, middle) => middle.paused),
  "a suspended bridge": sharing((_, __, middle) => middle.status === "suspended"),
  "an orphaned bridge": sharing((_, __, middle) => middle.status === "orphaned"),
  "a sent request that a block ended": (world, viewer, person) =>
    world.blocked(viewer, person) && world.sentBy(viewer).some(({ to }) => to === person),
  "a chat-only bridge": sharing(
    (world, viewer, middle) => world.connection(viewer, middle)?.quietBy.size,
  ),
  "a request after a cooldown": (world, viewer, person) =>
    world.request(viewer, person) &&
    world.declines.some(({ from, to }) => from === viewer && to === person),
};
