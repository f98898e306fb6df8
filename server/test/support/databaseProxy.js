import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a free loopback port to the database for the current test. To its clients, stopping and starting it is a database restart. */
export async function startDatabaseProxy(databaseUrl) {
    const targetUrl = new URL(databaseUrl);
    const sockets = new Set();
    const server = net.createServer((socket) => {
        const databaseSocket = net.connect(targetUrl.port || DEFAULT_POSTGRES_PORT, targetUrl.hostname);
        sockets.add(socket).add(databaseSocket);
        pipeline(socket, databaseSocket, socket, () => {
            sockets.delete(socket);
            sockets.delete(databaseSocket);
        });
    });

    const startListening = (port) => once(server.listen(port, '127.0.0.1'), 'listening');

    function stopProxy() {
        sockets.forEach((socket) => socket.destroy());
        return new Promise((resolve) => server.close(resolve));
    }

    /** The open connections stop answering without being closed, as when the database's host loses power. */
    function suspendConnections() {
        sockets.forEach((socket) => socket.unpipe());
    }

    await startListening(0);
    onTestFinished(stopProxy);
    const proxyUrl = new URL(databaseUrl);
    proxyUrl.host = `127.0.0.1:${server.address().port}`;

    return {databaseUrl: proxyUrl.href, stopProxy, suspendConnections, restartProxy: () => startListening(proxyUrl.port)};
}
