import type {Page} from '@playwright/test';

const CPU_THROTTLING_RATE = 4;
const RESULT_TIMEOUT_MS = 30_000;

export interface InteractionOptions {
  /** The DOM event that starts the measurement: `click` for a press, `keydown` for a keystroke. */
  eventType: 'click' | 'keydown' | 'input' | 'pointerdown';
  /** The interaction is complete once a displayed element matches the CSS selector and contains the text. */
  result: {selector: string; text?: string};
  /** Performs the input, such as `() => phone.press('Setup')`. */
  action(): Promise<unknown>;
}

export async function throttleCpu(page: Page, rate = CPU_THROTTLING_RATE): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate});
}

/**
 * Returns the milliseconds from the input event to the end of the first frame that shows the result.
 * Both times are taken in the page, so Playwright's own latency is excluded.
 */
export async function measureInteraction(
  page: Page,
  {eventType, result, action}: InteractionOptions,
): Promise<number> {
  const measurement = await page.evaluateHandle(
    ({type, selector, text, timeoutMs}) => {
      const hasResult = () =>
        [...document.querySelectorAll(selector)].some(
          element =>
            element.textContent.includes(text) && element.checkVisibility({opacityProperty: true}),
        );
      if (hasResult()) {
        throw new Error(`"${selector}" with text "${text}" is displayed before the action`);
      }
      const durationMs = new Promise<number>((resolve, reject) => {
        const checkFrame = (startTime: number) => {
          if (hasResult()) {
            // A message posted during an animation frame is delivered after that frame's paint.
            const channel = new MessageChannel();
            channel.port1.onmessage = () => resolve(performance.now() - startTime);
            channel.port2.postMessage(undefined);
          } else if (performance.now() - startTime > timeoutMs) {
            reject(new Error(`No "${selector}" with text "${text}" within ${timeoutMs} ms`));
          } else {
            requestAnimationFrame(() => checkFrame(startTime));
          }
        };
        window.addEventListener(
          type,
          event => requestAnimationFrame(() => checkFrame(event.timeStamp)),
          {capture: true, once: true},
        );
      });
      return {durationMs};
    },
    {
      type: eventType,
      selector: result.selector,
      text: result.text ?? '',
      timeoutMs: RESULT_TIMEOUT_MS,
    },
  );
  await action();
  return measurement.evaluate(({durationMs}) => durationMs);
}

/** Prints the median, 95th percentile and maximum of `durationsMs`. */
export function reportDurations(label: string, durationsMs: number[], targetMs: number): void {
  const sortedDurations = durationsMs.toSorted((left, right) => left - right);
  const formatPercentile = (fraction: number) =>
    `${sortedDurations[Math.ceil(fraction * sortedDurations.length) - 1].toFixed(0)} ms`;
  console.log(
    `${label}: median ${formatPercentile(0.5)}, p95 ${formatPercentile(0.95)}, max ${formatPercentile(1)} ` +
      `(${durationsMs.length} samples, target ${targetMs} ms)`,
  );
}
