import { isIntroduced } from '#domain/enquiries/introductions.js';
import { Card, Text } from '../kit';
import { IntroductionFacts } from './IntroductionFacts';
import { IntroductionRow } from './IntroductionRow';

function wordsFor(enquiry) {
  if (!isIntroduced(enquiry)) {
    return { title: 'Introduce yourself', detail: 'Tell the owner who would be moving in.' };
  }
  return {
    title: 'Your introduction is with the owner',
    detail: enquiry.sharesPhone ? 'It includes your number.' : 'Your number stays private.',
  };
}

/** Whether a seeker's enquiry carries their introduction, and the way to add or change it. */
export const OwnIntroductionRow = (props) => (
  <IntroductionRow {...props} {...wordsFor(props.enquiry)} />
);

/** The same in a thread, with what was sent. */
export function OwnIntroduction({ enquiry }) {
  const { introduction, status } = enquiry;
  if (status === 'closed' && !introduction) return null;
  return (
    <Card isOutlined className={introduction ? '' : 'py-1'}>
      {status === 'closed' ? (
        <Text variant="label">Your introduction</Text>
      ) : (
        <OwnIntroductionRow enquiry={enquiry} />
      )}
      {introduction && <IntroductionFacts introduction={introduction} />}
    </Card>
  );
}
