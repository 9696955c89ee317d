import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { SECOND } from '#domain/basics/time.js';
import { withDeadline } from '../plumbing/deadline.js';
import { textsSentToday } from '../plumbing/limits/texts.js';
import { inBackground } from '../plumbing/services.js';

const QUICK_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];
const SLOW_SECONDS = [0.1, 1, 10, 60, 600];

// Half of Prometheus's own.
const DATABASE_PATIENCE = 5 * SECOND;

const PAYMENT_EVENTS = {
  paymentSettled: 'settled',
  paymentFailed: 'failed',
  paymentRefunded: 'refunded',
};

async function timed(histogram, labels, work) {
  const stop = histogram.startTimer(labels);
  try {
    const result = await work();
    stop({ outcome: 'ok' });
    return result;
  } catch (error) {
    stop({ outcome: 'failed' });
    throw error;
  }
}

/** One server's figures for Prometheus. No label holds anything that a caller chose. */
export function createMetrics() {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const add = (Kind, name, help, labelNames, options) =>
    new Kind({ name: `chaabi_${name}`, help, labelNames, registers: [registry], ...options });
  const addTimer = (name, help, labelNames, buckets = QUICK_SECONDS) =>
    add(Histogram, `${name}_duration_seconds`, help, labelNames, { buckets });

  const requests = addTimer('request', 'Requests answered', ['method', 'route', 'status']);
  const sweeps = addTimer('sweep', 'Runs of timed work', ['sweep', 'outcome'], SLOW_SECONDS);
  const texts = addTimer('text', 'Texts handed to the SMS adapter', ['outcome']);
  const gatewayCalls = addTimer('gateway', 'Calls to the gateway adapter', ['method', 'outcome']);
  const openCalls = add(Gauge, 'adapter_calls_open', 'Calls with no answer yet', ['adapter']);
  const payments = add(Counter, 'payments_total', 'Payments that reached a status', ['status']);
  const waiting = add(Gauge, 'queue_waiting', 'Items that wait for staff', ['queue']);
  const overdue = add(Gauge, 'queue_overdue', 'Items past their deadline', ['queue']);
  const budgetUsed = add(Gauge, 'text_budget_used_ratio', "Today's share of SMS_DAILY_LIMIT", []);

  function timeCall(adapter, histogram, labels, call) {
    openCalls.inc({ adapter });
    return timed(histogram, labels, call).finally(() => openCalls.dec({ adapter }));
  }

  function countingPayments(status) {
    payments.inc({ status }, 0);
    return () => payments.inc({ status });
  }

  async function readGauges(services) {
    budgetUsed.set((await textsSentToday(services)) / services.config.smsDailyLimit);
    const queues = services.features.flatMap((feature) => Object.entries(feature.queues ?? {}));
    for (const [queue, count] of queues) {
      const counts = await count(services, {});
      waiting.set({ queue }, counts.waiting);
      overdue.set({ queue }, counts.overdue);
    }
  }

  return {
    contentType: registry.contentType,
    /** @type {import('./features.js').Feature} */
    feature: {
      on: Object.fromEntries(
        Object.entries(PAYMENT_EVENTS).map(([event, status]) => [event, countingPayments(status)]),
      ),
    },
    timeText: (method, call) => timeCall('sms', texts, {}, call),
    timeGatewayCall: (method, call) => timeCall('gateway', gatewayCalls, { method }, call),
    timeSweep: (sweep) => ({
      ...sweep,
      run: (services) => timed(sweeps, { sweep: sweep.name }, () => sweep.run(services)),
    }),
    onResponse({ method, routeOptions }, { statusCode: status, elapsedTime }, done) {
      requests.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / 1000);
      done();
    },
    /** While the database is away, which is when the other figures matter most, queues are left out. */
    async read(services) {
      await withDeadline(DATABASE_PATIENCE, () => readGauges(inBackground(services))).catch(
        (err) => {
          services.log.warn({ err }, 'queues could not be counted');
          waiting.reset();
          overdue.reset();
        },
      );
      return registry.metrics();
    },
  };
}
