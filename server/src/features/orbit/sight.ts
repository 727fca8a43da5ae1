import type { OrbitKind } from "@orbit/contract/api/orbit";
import { isQuiet, type Network, type Node, nodeAt, Presence } from "#platform/graph/network";
import type { DirectTie } from "./direct-ties.ts";

export interface Ties {
  blocked?: true;
  hidden?: true;
  requester?: true;
  contact?: true;
  requestedAt?: number;
}

const NO_TIES: Ties = {};

export interface Sighting {
  readonly kind: OrbitKind;
  /** Their mutual connections, the viewer's newest first. */
  readonly mutualIds: string[];
}

/** The one rule of who sees whom, from one viewer's side. Use it before any `await`, as the network moves on. */
export class Sight {
  readonly network: Network;
  readonly viewer: Node;
  readonly ties = new Map<Node, Ties>();

  constructor(network: Network, viewerId: string, directTies: DirectTie[]) {
    this.network = network;
    this.viewer = network.add(viewerId);
    for (const { personId, tie, requestedAt } of directTies) {
      const node = network.find(personId);
      if (node === undefined) continue;
      this.ties.set(node, {
        ...this.ties.get(node),
        [tie]: true,
        ...(tie === "requester" && { requestedAt }),
      });
    }
  }

  /** How the viewer sees a person, or undefined when they do not. */
  kindOf(
    person: Node,
    connected: boolean,
    mutualCount: number,
    ties: Ties = NO_TIES,
  ): OrbitKind | undefined {
    const presence = this.network.presenceOf(person);
    if (person === this.viewer || presence === Presence.nobody || ties.blocked) return undefined;
    if (this.network.presenceOf(this.viewer) === Presence.nobody) return undefined;
    if (connected) return "connected";
    if (presence === Presence.connections) return undefined;
    if (ties.requester) return "requester";
    if (ties.hidden) return undefined;
    if (ties.contact) return "contact";
    return mutualCount > 0 ? "secondDegree" : undefined;
  }

  /** The connections through whom the viewer sees further: not the chat-only ones, nor any hidden from them. */
  bridges(): Node[] {
    const bridges: Node[] = [];
    for (const edge of this.network.edgesOf(this.viewer)) {
      const node = nodeAt(edge);
      if (!isQuiet(edge) && this.kindOf(node, true, 0, this.ties.get(node))) bridges.push(node);
    }
    return bridges;
  }

  /** Those of these people whom the viewer sees. */
  of(personIds: readonly string[]): Map<string, Sighting> {
    const { network, viewer } = this;
    const bridgeOrder = new Map(this.bridges().map((node, index) => [node, index]));
    const sightings = new Map<string, Sighting>();
    for (const personId of personIds) {
      const person = network.find(personId);
      if (person === undefined) continue;
      let connected = false;
      const mutuals: Node[] = [];
      for (const edge of network.edgesOf(person)) {
        if (nodeAt(edge) === viewer) connected = true;
        else if (!isQuiet(edge) && bridgeOrder.has(nodeAt(edge))) mutuals.push(nodeAt(edge));
      }
      const kind = this.kindOf(person, connected, mutuals.length, this.ties.get(person));
      if (!kind) continue;
      mutuals.sort(
        (one, other) => (bridgeOrder.get(one) as number) - (bridgeOrder.get(other) as number),
      );
      sightings.set(personId, { kind, mutualIds: mutuals.map((node) => network.idOf(node)) });
    }
    return sightings;
  }
}
