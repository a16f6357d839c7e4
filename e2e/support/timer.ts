import { NOW } from '../../mobile/testing/builders';

/** Opens the round timer with the clock fixed at NOW. Timeouts and animations still run. */
export async function openTimer(openPhone, account, options = {}) {
  const phone = await openPhone(account, { path: '/timer', ...options });
  await phone.page.clock.setFixedTime(NOW);
  return phone;
}

/** Fixes the clock at `offsetSec` after NOW, and fires the timeouts that are due by then. */
export async function advanceTime(phone, offsetSec) {
  const targetMs = NOW.getTime() + offsetSec * 1000;
  const previousMs = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.setFixedTime(targetMs);
  await phone.page.clock.fastForward(targetMs - previousMs);
}
