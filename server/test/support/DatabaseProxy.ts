import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** A loopback TCP proxy in front of the PostgreSQL server of `databaseUrl`, which can go silent. */
export class DatabaseProxy {
  private readonly listener = createServer(socket => this.forward(socket));
  private readonly sockets = new Set<Socket>();
  private isFrozen = false;

  constructor(private readonly databaseUrl: string) {}

  /** Returns the URL of the same database through the proxy. */
  async start(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
    return url.href;
  }

  /** The current connections stay open and carry no more bytes. New ones work. */
  silenceConnections(): void {
    this.sockets.forEach(socket => socket.pause());
  }

  /** No connection carries bytes until `unfreeze`. */
  freeze(): void {
    this.isFrozen = true;
    this.silenceConnections();
  }

  unfreeze(): void {
    this.isFrozen = false;
    this.sockets.forEach(socket => socket.resume());
  }

  stop(): void {
    this.listener.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private forward(clientSocket: Socket): void {
    const { port, host } = new pg.Client(this.databaseUrl);
    const serverSocket = connect(port, host);
    this.copyBytes(clientSocket, serverSocket);
    this.copyBytes(serverSocket, clientSocket);
  }

  private copyBytes(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay();
    source.on('data', bytes => destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
    if (this.isFrozen) {
      source.pause();
    }
  }
}
