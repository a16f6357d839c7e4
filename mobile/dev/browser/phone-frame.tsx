import { pickBy } from 'es-toolkit';
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';

import { colors } from '@/theme';

import { DEMO_EMAIL } from '../demo/demo-account';
import { OPEN_PANEL_MESSAGE } from '../dev-panel';

const POLL_INTERVAL_MS = 1_000;

/** The codes issued since the page opened. Earlier ones were used up by seeding. */
function useSignInCodes(apiUrl: string): Record<string, string | undefined> {
  const [codes, setCodes] = useState({});
  useEffect(() => {
    let initialCodes: Record<string, string> | undefined;
    async function pollCodes(): Promise<void> {
      const response = await fetch(`${apiUrl}/dev/sign-in-codes`).catch(() => null);
      if (!response?.ok) return;
      const latestCodes: Record<string, string> = await response.json();
      initialCodes ??= latestCodes;
      setCodes(pickBy(latestCodes, (code, email) => code !== initialCodes?.[email]));
    }
    void pollCodes();
    const interval = setInterval(pollCodes, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl]);
  return codes;
}

/** On a wide window, shows the app at phone size with the test login beside it. */
export function PhoneFrame({ apiUrl }: { apiUrl: string }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const codes = useSignInCodes(apiUrl);
  return (
    <main style={styles.page}>
      <iframe ref={frame} title="Roundbook" src={window.location.href} style={styles.phone} />
      <aside style={styles.notes}>
        <h1>Roundbook</h1>
        <p>
          Sign in as <b>{DEMO_EMAIL}</b> for 18 months of training. Any other email starts an empty
          account.
        </p>
        <h2>Sign-in codes</h2>
        {Object.keys(codes).length === 0 ? <p>A code appears here when you ask for one.</p> : null}
        {Object.entries(codes).map(([email, code]) => (
          <p key={email}>
            {email}: <b>{code}</b>
          </p>
        ))}
        <button
          onClick={() => frame.current?.contentWindow?.postMessage(OPEN_PANEL_MESSAGE)}
          style={styles.button}
        >
          Open dev panel
        </button>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 56,
    background: colors.card,
    color: colors.text,
    font: '15px/1.5 system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 40px)',
    border: `10px solid ${colors.panel}`,
    borderRadius: 52,
  },
  notes: { width: 280 },
  button: {
    padding: '12px 20px',
    border: 0,
    borderRadius: 24,
    background: colors.light,
    font: 'inherit',
  },
} satisfies Record<string, CSSProperties>;
