/** The part of a WebSocket that the app uses. The `emit` methods act as the server. */
export class FakeSocket {
  readyState = 0;
  onopen?: (event) => void;
  onmessage?: (event) => void;
  onclose?: (event) => void;

  constructor(readonly url: string) {}

  emitOpen() {
    this.readyState = 1;
    this.onopen?.({});
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006) {
    this.readyState = 3;
    this.onclose?.({ code });
  }

  close() {
    this.readyState = 3;
  }
}
