import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** Runs an SMTP server on a free loopback port. It refuses every recipient while `isRejecting` is set. */
export async function startSmtpServer() {
    const state = {messages: [], isRejecting: false};
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({address}, _session, callback) => callback(state.isRejecting ? new Error(`mailbox ${address} is unavailable`) : null),
        async onData(stream, _session, callback) {
            state.messages.push(await simpleParser(stream));
            callback();
        },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    state.smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
    state.stop = () => new Promise((resolve) => server.close(resolve));
    return state;
}
