import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Confirm } from './confirm';
import { Layers, PageLayer } from './Layers';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Hosts every sheet, and the one confirmation that screens and sheets share. */
export function SheetProvider({ children }) {
  const [question, setQuestion] = useState({ serial: 0, isOpen: false });

  const confirm = useCallback(
    (asked) =>
      new Promise((resolve) =>
        setQuestion(({ serial }) => ({ ...asked, resolve, serial: serial + 1, isOpen: true })),
      ),
    [],
  );

  function answer(isConfirmed) {
    question.resolve(isConfirmed);
    setQuestion((latest) => (latest === question ? { ...latest, isOpen: false } : latest));
  }

  return (
    <Confirm value={confirm}>
      <Layers>
        <BottomSheetModalProvider>
          <PageLayer>{children}</PageLayer>
          <Sheet
            key={question.serial}
            isOpen={question.isOpen}
            onClose={() => answer(false)}
            title={question.title}
          >
            <Text variant="input" color="label">
              {question.message}
            </Text>
            <View className="gap-1">
              <Button
                kind={question.isDestructive ? 'danger' : 'primary'}
                title={question.confirmTitle}
                onPress={() => answer(true)}
              />
              <Button
                kind="quiet"
                title={question.cancelTitle ?? 'Not now'}
                onPress={() => answer(false)}
              />
            </View>
          </Sheet>
        </BottomSheetModalProvider>
      </Layers>
    </Confirm>
  );
}
