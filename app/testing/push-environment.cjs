const ServerEnvironment = require("./environment.cjs");

/** Swaps the usual server for one that pushes, to stand-ins. */
module.exports = class PushEnvironment extends ServerEnvironment {
  #started = new AsyncDisposableStack();

  async setup() {
    await super.setup();
    const { Server } = require("../../e2e/support/server.ts");
    const { PushStandIns } = require("../../server/src/testing/push-services.ts");
    const standIns = this.#started.use(await PushStandIns.start());
    const server = this.#started.use(await Server.start({ env: standIns.environment }));
    Object.assign(this.global.outside, { server, newPhone: () => standIns.newDevice("expo") });
  }

  async teardown() {
    await this.#started.disposeAsync();
    await super.teardown();
  }
};
