// OpenAPI does not describe WebSockets. This mirrors `SocketMessage` in the server's events.py.
import { z } from 'zod';

const notificationSchema = z.object({
  kind: z.enum(['session_shared', 'reaction_added', 'challenge_set']),
  actorName: z.string(),
  emoji: z.string().nullable(),
});

const socketMessageSchema = z.object({
  topics: z.array(z.enum(['gym', 'feed', 'challenge'])),
  // A kind from a newer server still refreshes its topics.
  notification: notificationSchema.nullable().catch(null),
});

export type SocketMessage = z.infer<typeof socketMessageSchema>;
type Notification = z.infer<typeof notificationSchema>;

/** null when `text` is not a valid message. */
export function parseSocketMessage(text: string): SocketMessage | null {
  try {
    return socketMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function describeNotification({ kind, actorName, emoji }: Notification): {
  body: string;
  path: string;
} {
  switch (kind) {
    case 'session_shared':
      return { body: `${actorName} shared a session`, path: '/gym' };
    case 'reaction_added':
      return { body: `${actorName} reacted ${emoji} to your session`, path: '/gym' };
    case 'challenge_set':
      return { body: `${actorName} set a new weekly challenge`, path: '/gym/challenge' };
  }
}
