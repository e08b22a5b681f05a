/** The members that the sockets of react-native-tcp-socket and of Node's net module have in common. */
export interface TcpSocket {
  readonly remoteAddress?: string;
  readonly destroyed: boolean;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  /** After `end`, the client sends nothing more, but the socket stays writable. */
  on(event: 'end' | 'close' | 'error', listener: () => void): unknown;
  /** Writes data, then closes the socket. */
  end(data: Uint8Array): unknown;
  destroy(): unknown;
}

export interface TcpListener {
  /** Stops accepting connections. Open sockets stay open. */
  close(): void;
}

export interface TcpListenerCallbacks {
  onConnection(socket: TcpSocket): void;
  /** The listener failed after it had started. */
  onError(error: Error): void;
}

export interface TcpServer {
  /** Rejects with the operating system's message when port cannot be bound. */
  listen(port: number, callbacks: TcpListenerCallbacks): Promise<TcpListener>;
  /** The device's IPv4 address on the local network, or null when it has none. */
  getLocalAddress(): Promise<string | null>;
}
