// partysocket constructs a MessageEvent for each frame, and React Native has no such global.
if (typeof globalThis.MessageEvent === 'undefined') {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init: { data: unknown }) {
      super(type);
      this.data = init.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
