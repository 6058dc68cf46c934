import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// A MySQL packet has three bytes of length, its number in the exchange, and then its command.
const COM_QUERY = 3;
const isStatement = packet => packet[3] === 0 && packet[4] === COM_QUERY;

/** A way to the database at `databaseUrl` that a test can break. Connect to its `url`. */
export const openDatabaseLink = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let statementsLeft = Infinity;
  let isHung = false;

  const listener = createServer({ noDelay: true }, client => {
    const database = connect({
      host: hostname,
      port: port || 3306,
      noDelay: true,
    });
    for (const [socket, other] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(socket);
      socket.on('data', packet => other.write(packet));
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        other.end();
      });
      if (isHung) {
        socket.pause();
      }
    }
    client.on('data', packet => {
      if (isStatement(packet) && --statementsLeft === 0) {
        client.destroy();
      }
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href,
    /** The database gets this many more statements, and the sender of the last is gone. */
    cutAfter: statements => {
      statementsLeft = statements;
    },
    /** Connections stay open, and nothing more passes through them. */
    hang: () => {
      isHung = true;
      sockets.forEach(socket => socket.pause());
    },
    takeNewConnections: () => {
      isHung = false;
    },
    close: () => {
      sockets.forEach(socket => socket.destroy());
      listener.close();
    },
  };
};
