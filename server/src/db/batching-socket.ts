import { Socket } from "node:net";

/**
 * Sends all that is written in one turn of the event loop with one system call. The pipelined
 * statements of a scope then reach PostgreSQL together.
 */
export class BatchingSocket extends Socket {
  private isBatching = false;

  override write(...parameters: unknown[]): boolean {
    if (!this.isBatching) {
      this.isBatching = true;
      this.cork();
      setImmediate(() => {
        this.isBatching = false;
        this.uncork();
      });
    }
    return super.write(...(parameters as Parameters<Socket["write"]>));
  }
}
