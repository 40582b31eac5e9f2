import { createHash } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

const ACKNOWLEDGEMENT_PATTERN = /43\d+\[\{"message"/;
const COMPRESSION_HEADER_PATTERN = /^Sec-WebSocket-Extensions:.*\r\n/im;

/** Returns a number from 0 to 1 that depends only on `seed` and `index`. */
function getSeededFraction(seed, index) {
  return createHash('sha256').update(`${seed}:${index}`).digest().readUInt32BE() / 2 ** 32;
}

/**
 * Starts a TCP proxy to the local `serverPort` that breaks Socket.IO connections. With probability
 * `faultRate` each, it loses the acknowledgement of a stored message or the request after one.
 */
export async function startFaultProxy({ serverPort, seed, faultRate }) {
  const faultCounts = { lostAcknowledgements: 0, lostRequests: 0 };
  let acknowledgementCount = 0;

  function relayConnection(clientSocket) {
    const serverSocket = net.connect({ port: serverPort, host: '127.0.0.1', noDelay: true });
    let shouldLoseRequest = false;

    function dropConnection() {
      clientSocket.destroy();
      serverSocket.destroy();
    }

    clientSocket.on('data', (chunk) => {
      if (shouldLoseRequest) {
        faultCounts.lostRequests += 1;
        dropConnection();
        return;
      }
      // Without compression, the server's frames are plain text.
      const text = chunk.toString('latin1').replace(COMPRESSION_HEADER_PATTERN, '');
      serverSocket.write(text, 'latin1');
    });

    serverSocket.on('data', (chunk) => {
      if (ACKNOWLEDGEMENT_PATTERN.test(chunk.toString('latin1'))) {
        acknowledgementCount += 1;
        const fraction = getSeededFraction(seed, acknowledgementCount);
        if (fraction < faultRate) {
          faultCounts.lostAcknowledgements += 1;
          dropConnection();
          return;
        }
        shouldLoseRequest = fraction < 2 * faultRate;
      }
      clientSocket.write(chunk);
    });

    for (const socket of [clientSocket, serverSocket]) {
      socket.on('error', dropConnection).on('close', dropConnection);
    }
  }

  const proxy = net.createServer({ noDelay: true }, relayConnection).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    faultCounts,
    close: () => proxy.close(),
  };
}
