const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Gives each test file a real server, started outside Jest's sandbox by the browser tests' helpers. */
module.exports = class ServerEnvironment extends NativeEnvironment {
  #server;

  async setup() {
    await super.setup();
    const { Server } = require("../../e2e/support/server.ts");
    this.#server = await Server.start();
    this.global.outside = {
      server: this.#server,
      members: require("../../e2e/support/members.ts"),
      portrait: require("../../e2e/support/photos.ts").portrait,
    };
  }

  async teardown() {
    await this.#server?.[Symbol.asyncDispose]();
    await super.teardown();
  }
};
