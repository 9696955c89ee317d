import { formatInstant } from '#domain/basics/time.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { Section, Timeline } from '../kit';

const STAGES = [
  { status: 'requested', reached: 'createdAt' },
  { status: 'quoted', reached: 'quotedAt', wait: 'Waiting for a provider’s price' },
  { status: 'confirmed', reached: 'confirmedAt', wait: 'Once the quote is accepted' },
  { status: 'in_progress', reached: 'startedAt', wait: 'When the provider begins' },
  { status: 'completed', reached: 'completedAt', wait: 'When the work is done' },
];

const titleOf = (status) => BOOKING_LIFECYCLE.states[status].label;

function stepsOf(booking) {
  const next = STAGES.find(({ reached }) => !booking[reached]);
  const steps = STAGES.map((stage) => {
    const reachedAt = booking[stage.reached];
    const title = titleOf(stage.status);
    if (reachedAt) return { title, isDone: true, detail: formatInstant(reachedAt) };
    return stage === next ? { title, isCurrent: true, detail: stage.wait } : { title };
  });
  if (!booking.cancelledAt) return steps;
  return [
    ...steps.filter(({ isDone }) => isDone),
    { title: titleOf('cancelled'), isStopped: true, detail: formatInstant(booking.cancelledAt) },
  ];
}

export function BookingTimeline({ booking }) {
  return (
    <Section title="Progress">
      <Timeline steps={stepsOf(booking)} />
    </Section>
  );
}
