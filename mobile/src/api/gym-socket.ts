import { parseSocketMessage, type SocketMessage } from '@/domain/gym/socket-messages';
import { getBackoffDelayMs } from '@/sync/backoff';

/** The token was revoked, or the membership has ended. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

interface GymSocketOptions {
  apiUrl: string;
  token: string;
  onMessage: (message: SocketMessage) => void;
  onRefused: () => void;
}

/** Reconnects with backoff until the returned function closes it. */
export function openGymSocket(options: GymSocketOptions): () => void {
  const { apiUrl, token, onMessage, onRefused } = options;
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/gyms/socket`;
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(url);
    // A message, because URLs are written to access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      const message = parseSocketMessage(data);
      if (message) onMessage(message);
    };
    socket.onclose = ({ code }) => {
      reconnectTimeout = setTimeout(connect, getBackoffDelayMs(failureCount++));
      if (REFUSAL_CLOSE_CODES.includes(code)) onRefused();
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
