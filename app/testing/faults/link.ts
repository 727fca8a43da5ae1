import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** One device's way to the server for its WebSocket, on which the test can pull or pinch the cable. */
export class Link implements Disposable {
  up = true;
  /** Asked for each call on the socket: whether the cable is pulled as its answer comes back. */
  losesAnswer = (): boolean => false;
  readonly #ends = new Set<Socket>();
  readonly #relay = createServer((near) => {
    if (!this.up) return void near.destroy();
    const far = connect(this.#port, "127.0.0.1");
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      this.#ends.add(from);
      from.pipe(to);
      from.on("error", () => to.destroy()).on("close", () => this.#ends.delete(from));
    }
    let chunks = 0;
    near.on("data", (chunk) => {
      // After the upgrade and the first frame, only a call is this long.
      if (++chunks <= 2 || chunk.length < 100 || !this.losesAnswer()) return;
      far.unpipe().resume();
      far.once("data", () => this.cut());
    });
  });
  #port = 0;

  async open(serverUrl: string): Promise<string> {
    this.#port = Number(new URL(serverUrl).port);
    await once(this.#relay.listen(0, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${(this.#relay.address() as AddressInfo).port}`;
  }

  /** Open connections lose all that they carry from now on, and neither end is told. */
  silence(): void {
    for (const end of this.#ends) end.unpipe().resume();
  }

  cut(): void {
    for (const end of this.#ends) end.destroy();
  }

  [Symbol.dispose](): void {
    this.cut();
    this.#relay.close();
  }
}
