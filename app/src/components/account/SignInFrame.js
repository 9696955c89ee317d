import { View } from 'react-native';
import { Body } from '../kit/Body';
import { Button } from '../kit/Button';
import { Logo } from '../kit/Logo';
import { Page } from '../kit/Page';
import { Panes } from '../kit/Panes';
import { useRoom } from '../kit/room';
import { Text } from '../kit/Text';
import { TopBar } from '../kit/TopBar';
import { useWidthClass } from '../kit/useWidthClass';
import { LegalLinks } from './LegalLinks';
import { Pitch } from './Pitch';
import { signInReason } from './signInReasons';

export const SIGN_IN_TITLE = 'Sign in';

const Greeting = () => (
  <View className="items-center gap-3 pb-4">
    <Logo size={72} />
    <Text variant="input" color="muted" className="text-center">
      Verified homes, direct from owners.{'\n'}No brokerage, ever.
    </Text>
  </View>
);

const Reason = ({ purpose }) => (
  <View className="items-center gap-2 pb-2">
    <Logo size={48} />
    <Text variant="section" role="heading" aria-level={1} className="mt-3 text-center">
      {signInReason(purpose)}
    </Text>
    <Text color="muted" className="text-center">
      It is free, and there is no brokerage. New here? The same code opens your account.
    </Text>
  </View>
);

/**
 * All that surrounds a step of sign-in, with the pitch beside it on a laptop. The web draws it before
 * the navigator has arrived, so it and its parts take the kit file by file: see docs/architecture.md.
 * @param {object} props
 * @param {string} [props.purpose] Picks the sentence that says why, from signInReasons.js.
 * @param {import('react').ReactNode} [props.wayBack] A Back button.
 * @param {(route: string) => void} props.onOpen
 */
export function SignInFrame({ purpose, wayBack, onOpen, children }) {
  const half = Math.round(useRoom() / 2);
  const placing = useWidthClass() === 'phone' ? '' : 'mt-auto';
  return (
    <Panes side={<Pitch />} sideWidth={half}>
      <Page width="narrow">
        <TopBar>
          {wayBack && <View className="min-h-[52px] flex-row items-center pl-1">{wayBack}</View>}
        </TopBar>
        <Body>
          <View className={`${placing} ${wayBack ? '' : 'pt-14'}`}>
            {purpose ? <Reason purpose={purpose} /> : <Greeting />}
          </View>
          {children}
          <Button
            kind="quiet"
            role="link"
            isSmall
            title="Trouble signing in?"
            className="-mt-5"
            onPress={() => onOpen('Help')}
          />
          <LegalLinks onOpen={onOpen} />
        </Body>
      </Page>
    </Panes>
  );
}
