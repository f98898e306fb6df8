const NETWORK_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;

/** SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 shutdown, start-up or statement timeout. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)\w{3}$/;

/** The errors that `pg` creates itself have no code. */
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns whether `error`, or its cause, means that the same query can succeed later. */
export function isDatabaseUnavailableError(error) {
    if (!error) {
        return false;
    }
    // A stopped server removes its Unix socket file.
    const isSocketMissing = error.code === 'ENOENT' && error.syscall === 'connect';
    return (
        isSocketMissing ||
        NETWORK_ERROR_CODE.test(error.code) ||
        UNAVAILABLE_SQLSTATE.test(error.code) ||
        DRIVER_ERROR_MESSAGE.test(error.message) ||
        isDatabaseUnavailableError(error.cause)
    );
}
